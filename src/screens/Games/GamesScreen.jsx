import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import { GAMES } from '../../domain/games/games.js';
import { usePlayerName } from '../../hooks/useGames.js';
import BestScore from './BestScore.jsx';
import FrenchLabel from './FrenchLabel.jsx';
import ScenarioGate from './ScenarioGate.jsx';
import ScenarioPicture from './ScenarioPicture.jsx';

const ICONS = { simulation: 'leaf', cooperative: 'people', accounting: 'calculator' };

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
            <Card
              key={game}
              testID={`game-${game}`}
              aria-label={scenarios[game].title}
              icon={ICONS[game]}
              title={scenarios[game].title}
              onPress={() => navigation.navigate('GameSlots', { game })}
            >
              <ScenarioPicture isCover picture={scenarios[game].picture} />
              <AppText>{scenarios[game].summary}</AppText>
              <Row>
                <BestScore game={game} />
              </Row>
            </Card>
          ))}
        </Screen>
      )}
    </ScenarioGate>
  );
}
