import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.jsx';
import Screen from '../components/Screen.jsx';

export default function ReadFailure({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="file-tray-full-outline"
        title={t('trouble.readTitle')}
        message={t('trouble.readMessage')}
        action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
