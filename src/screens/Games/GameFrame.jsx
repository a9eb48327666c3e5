import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import Dialog from '../../components/Dialog.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';
import { useGame } from '../../hooks/useGames.js';
import ScenarioGate from './ScenarioGate.jsx';

function Play({ game, slot, scenario, Turn, onExit }) {
  const { t } = useTranslation();
  const { state, play, hasFailed, dismissFailure } = useGame({ game, slot, scenario });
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
    <>
      <Turn scenario={scenario} state={state} play={play} onExit={onExit} />
      <Dialog
        isOpen={hasFailed}
        title={t('games.turnNotSaved')}
        message={t('common.saveFailed')}
        onClose={dismissFailure}
      >
        <Button
          variant="secondary"
          icon="close"
          label={t('common.close')}
          onPress={dismissFailure}
        />
      </Dialog>
    </>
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
