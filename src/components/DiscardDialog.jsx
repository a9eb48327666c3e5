import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog.jsx';

export default function DiscardDialog(props) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirm={{ icon: 'exit-outline', label: t('common.discard') }}
      {...props}
    />
  );
}
