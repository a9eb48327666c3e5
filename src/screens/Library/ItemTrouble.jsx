import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import PackRepair from '../../components/PackRepair.jsx';
import Screen from '../../components/Screen.jsx';
import { usePackRepair } from '../../hooks/usePackRepair.js';

/** The ways out when an item's file is damaged, or its viewer will not start. */
export default function ItemTrouble({ packId, isDamaged, onRetry, onShare }) {
  const { t } = useTranslation();
  const repair = usePackRepair([packId]);
  return (
    <Screen>
      {isDamaged ? (
        <PackRepair title={t('library.trouble.damagedTitle')} {...repair} />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('library.trouble.viewerTitle')}
          message={t('library.trouble.viewerMessage')}
          action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
        />
      )}
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('library.openElsewhere')}
        onPress={onShare}
      />
    </Screen>
  );
}
