import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.jsx';
import FailureDialog from '../../components/FailureDialog.jsx';
import Screen from '../../components/Screen.jsx';
import { PauseContext, useGame } from '../../hooks/useGames.js';
import ScenarioGate from './ScenarioGate.jsx';

// Memoised, so that the end of a pause redraws the controls alone.
const Page = memo(function Page({ Turn, ...props }) {
  return <Turn {...props} />;
});

function Play({ game, slot, scenario, Turn, onExit }) {
  const { t } = useTranslation();
  const { state, play, isPausing, hasFailed, dismissFailure } = useGame({ game, slot, scenario });
  if (!state) {
    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          title={t('games.slots.damagedTitle')}
          message={t('games.slots.damaged')}
          action={{ icon: 'albums', label: t('games.slots.title'), onPress: onExit }}
        />
      </Screen>
    );
  }
  return (
    <PauseContext value={isPausing}>
      <Page Turn={Turn} scenario={scenario} state={state} play={play} onExit={onExit} />
      {hasFailed && (
        <FailureDialog
          title={t('games.turnNotSaved')}
          cause={t('common.saveFailed')}
          onClose={dismissFailure}
        />
      )}
    </PauseContext>
  );
}

/** Opens the route's slot, and draws it with `Turn`, which gets { scenario, state, play, onExit }. */
export default function GameFrame({ game, Turn, navigation, route }) {
  return (
    <ScenarioGate>
      {(scenarios) => (
        <Play
          game={game}
          slot={route.params.slot}
          scenario={scenarios[game]}
          Turn={Turn}
          onExit={() => navigation.goBack()}
        />
      )}
    </ScenarioGate>
  );
}
