import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.jsx';
import Screen from '../../components/Screen.jsx';
import { GAMES } from '../../domain/games/games.js';
import { usePlayerName } from '../../hooks/useGames.js';
import FrenchLabel from './FrenchLabel.jsx';
import GameCard from './GameCard.jsx';
import ScenarioGate from './ScenarioGate.jsx';

export default function GamesScreen({ navigation }) {
  const { t } = useTranslation();
  const name = usePlayerName();
  return (
    <ScenarioGate>
      {(scenarios) => (
        <Screen>
          {Boolean(name) && <InfoRow icon="person">{t('games.player', { name })}</InfoRow>}
          <FrenchLabel />
          {Object.keys(GAMES).map((game) => (
            <GameCard
              key={game}
              game={game}
              scenario={scenarios[game]}
              onPress={() => navigation.navigate('GameSlots', { game })}
            />
          ))}
        </Screen>
      )}
    </ScenarioGate>
  );
}
