import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import { useItemSharing } from '../../hooks/useItemSharing.js';
import { usePackDownload } from '../../hooks/usePacks.js';
import ItemCard from './ItemCard.jsx';

/** Shows a downloaded item in `Viewer`, or why it will not open and the ways out. */
export default function ItemFrame({ packId, Viewer }) {
  const { t } = useTranslation();
  const { pack, onRepair } = usePackDownload(packId);
  const sharing = useItemSharing(pack?.content);
  const [trouble, setTrouble] = useState(null);
  const [repair, setRepair] = useState(null);

  async function retry() {
    if (trouble === 'damaged') {
      const shortfall = await onRepair();
      setRepair(shortfall ? 'refused' : 'asked');
      if (shortfall) return;
    }
    setTrouble(null);
  }

  if (!pack?.isInstalled || (repair === 'asked' && pack.transferState)) {
    return (
      <Screen>
        <ItemCard id={packId} />
      </Screen>
    );
  }
  return (
    <>
      {sharing.hasFailed && <Notice tone="error" message={t('library.shareFailed')} />}
      {trouble ? (
        <Screen>
          {repair === 'refused' && <Notice tone="error" message={t('packs.failure.space')} />}
          <EmptyState
            icon="alert-circle-outline"
            title={t(`library.trouble.${trouble}Title`)}
            message={t(`library.trouble.${trouble}Message`)}
          />
          <Button isLarge icon="refresh" label={t('common.retry')} onPress={retry} />
          <Button
            variant="secondary"
            icon="open-outline"
            label={t('library.openElsewhere')}
            onPress={sharing.share}
          />
        </Screen>
      ) : (
        <Viewer
          key={pack.content.file}
          pack={pack}
          onShare={sharing.share}
          onTrouble={setTrouble}
        />
      )}
    </>
  );
}
