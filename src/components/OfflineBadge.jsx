import { useTranslation } from 'react-i18next';
import Pill from './Pill.jsx';

export default function OfflineBadge() {
  const { t } = useTranslation();
  return <Pill tone="warning" icon="cloud-offline" label={t('common.offline')} />;
}
