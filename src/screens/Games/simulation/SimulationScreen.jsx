import { useTranslation } from 'react-i18next';
import { cashOf } from '../../../domain/games/simulationPlan.js';
import { formatFrancs } from '../../../utils/formatNumbers.js';
import GameFrame from '../GameFrame.jsx';
import SeasonBanner from '../SeasonBanner.jsx';
import WeatherView from '../WeatherView.jsx';
import FarmScoreView from './FarmScoreView.jsx';
import HarvestView from './HarvestView.jsx';
import PlanView from './PlanView.jsx';

const VIEWS = { plan: PlanView, weather: WeatherView, harvest: HarvestView, over: FarmScoreView };

function Turn(props) {
  const { t } = useTranslation();
  const { state } = props;
  const Phase = VIEWS[state.phase];
  const banner = (
    <SeasonBanner
      state={state}
      icon="wallet"
      valueLabel={t('games.simulation.cash')}
      value={formatFrancs(cashOf(state))}
    />
  );
  return <Phase banner={banner} {...props} />;
}

export default function SimulationScreen(props) {
  return <GameFrame game="simulation" Turn={Turn} {...props} />;
}
