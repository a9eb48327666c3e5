import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Notice from '../../components/Notice.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import { SLOTS } from '../../domain/games/games.js';
import BestScore from './BestScore.jsx';
import FrenchLabel from './FrenchLabel.jsx';
import ScenarioGate from './ScenarioGate.jsx';
import SlotCard from './SlotCard.jsx';

const ROUTES = { simulation: 'Simulation', cooperative: 'Cooperative', accounting: 'Accounting' };

export default function GameSlotsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { game } = route.params;
  return (
    <ScenarioGate>
      {({ [game]: scenario }) => (
        <Screen>
          <Row shouldWrap isSpread>
            <AppText role="heading" variant="title">
              {scenario.title}
            </AppText>
            <BestScore game={game} />
          </Row>
          <FrenchLabel />
          <Notice message={scenario.notice} />
          {SLOTS.map((slot) => (
            <SlotCard
              key={slot}
              game={game}
              slot={slot}
              scenario={scenario}
              onOpen={() => navigation.navigate(ROUTES[game], { slot })}
            />
          ))}
          <InfoRow icon="save-outline">{t('games.slots.autosave')}</InfoRow>
        </Screen>
      )}
    </ScenarioGate>
  );
}
