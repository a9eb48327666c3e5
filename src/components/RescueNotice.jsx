import { useTranslation } from 'react-i18next';
import Notice from './Notice.jsx';

/** Shown while useAutomaticCopy has a copy to offer. */
export default function RescueNotice({ onOpen }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      message={t('rescue.found')}
      action={{ icon: 'medkit', label: t('rescue.open'), onPress: onOpen }}
    />
  );
}
