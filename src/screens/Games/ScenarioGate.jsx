import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.jsx';
import Loading from '../../components/Loading.jsx';
import Screen from '../../components/Screen.jsx';
import { GAMES_PACK_ID } from '../../domain/games/games.js';
import { useScenarios } from '../../hooks/useGames.js';
import { usePackDownload } from '../../hooks/usePacks.js';
import PackOffer from './PackOffer.jsx';

function ScenarioReader({ download, children }) {
  const { t } = useTranslation();
  const { value, isLoading, retry } = useScenarios(download.pack.content.scenarios);
  const [shortfall, setShortfall] = useState(null);
  if (value) return children(value);
  if (isLoading) return <Loading />;
  if (download.pack.transferState) return <PackOffer download={download} />;
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('games.packDamagedTitle')}
        message={t(shortfall ? 'packs.failure.space' : 'games.packDamaged')}
        action={{
          icon: 'refresh',
          label: t('common.retry'),
          onPress: () => download.onRepair().then(setShortfall).then(retry),
        }}
      />
    </Screen>
  );
}

/** Calls `children` with the scenarios by game. Without their pack, it offers the download. */
export default function ScenarioGate({ children }) {
  const download = usePackDownload(GAMES_PACK_ID);
  if (!download.pack?.isInstalled) return <PackOffer download={download} />;
  return <ScenarioReader download={download}>{children}</ScenarioReader>;
}
