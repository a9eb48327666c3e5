import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice.jsx';

/** Says why the server's answer is missing, if it is. */
export default function TroubleNotice({ trouble, onRetry, ...props }) {
  const { t } = useTranslation();
  if (!trouble) return null;
  const isUnreachable = trouble === 'offline' || trouble === 'connection';
  const canRetry = onRetry && trouble !== 'offline';
  return (
    <Notice
      tone="warning"
      {...(isUnreachable && { icon: 'cloud-offline', title: t('common.connectionNeeded') })}
      message={t(`forum.trouble.${trouble}`)}
      action={canRetry && { icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
      {...props}
    />
  );
}
