import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState.jsx';
import Loading from './Loading.jsx';
import Notice from './Notice.jsx';

/** Says why a list of packs is empty or may be out of date. Spread usePackList's result on it. */
export default function PackListState({ isEmpty, isLoading, isUnreachable, refresh }) {
  const { t } = useTranslation();
  const offline = {
    icon: 'cloud-offline-outline',
    title: t('common.connectionNeeded'),
    message: t('packs.listOffline'),
  };
  const retry = {
    variant: 'secondary',
    icon: 'refresh',
    label: t('common.retry'),
    onPress: refresh,
  };

  if (!isEmpty) return isUnreachable ? <Notice tone="warning" {...offline} /> : null;
  if (isLoading) return <Loading />;
  if (isUnreachable) return <EmptyState {...offline} action={retry} />;
  return (
    <EmptyState
      icon="cloud-outline"
      title={t('search.noneTitle')}
      message={t('packs.listEmpty')}
      action={retry}
    />
  );
}
