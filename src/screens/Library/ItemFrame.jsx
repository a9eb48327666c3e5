import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../components/Notice.jsx';
import { useItemSharing } from '../../hooks/useItemSharing.js';
import { selectPack } from '../../store/packs/packSelectors.js';
import ItemTrouble from './ItemTrouble.jsx';

/** Shows a downloaded item in `Viewer`, which calls `onTrouble` if it cannot. */
export default function ItemFrame({ packId, Viewer }) {
  const { t } = useTranslation();
  const pack = useSelector((state) => selectPack(state, packId));
  const sharing = useItemSharing(pack.content);
  const [trouble, setTrouble] = useState(null);
  return (
    <>
      {sharing.hasFailed && <Notice tone="error" message={t('library.shareFailed')} />}
      {trouble ? (
        <ItemTrouble
          packId={packId}
          isDamaged={trouble === 'damaged'}
          onRetry={() => setTrouble(null)}
          onShare={sharing.share}
        />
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
