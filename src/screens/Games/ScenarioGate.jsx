import { useTranslation } from 'react-i18next';
import Loading from '../../components/Loading.jsx';
import PackRepair from '../../components/PackRepair.jsx';
import Screen from '../../components/Screen.jsx';
import { GAMES_PACK_ID } from '../../domain/games/games.js';
import { usePackRepair } from '../../hooks/usePackRepair.js';
import { usePackDownload } from '../../hooks/usePacks.js';
import { useThunkValue } from '../../hooks/useThunkValue.js';
import { readScenarios } from '../../store/games/gameThunks.js';
import PackOffer from './PackOffer.jsx';

function GamesRepair() {
  const { t } = useTranslation();
  const repair = usePackRepair([GAMES_PACK_ID]);
  return (
    <Screen>
      <PackRepair title={t('games.packDamagedTitle')} {...repair} />
    </Screen>
  );
}

function ScenarioReader({ fileNames, children }) {
  const { value, hasFailed } = useThunkValue(readScenarios, fileNames);
  if (value) return children(value);
  return hasFailed ? <GamesRepair /> : <Loading />;
}

/** Calls `children` with the scenarios by game. Without their pack, it offers the download. */
export default function ScenarioGate({ children }) {
  const download = usePackDownload(GAMES_PACK_ID);
  if (!download.pack?.isInstalled) return <PackOffer download={download} />;
  return <ScenarioReader fileNames={download.pack.content.scenarios}>{children}</ScenarioReader>;
}
