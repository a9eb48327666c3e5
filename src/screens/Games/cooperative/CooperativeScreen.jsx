import { useTranslation } from 'react-i18next';
import GameFrame from '../GameFrame.jsx';
import SeasonBanner from '../SeasonBanner.jsx';
import WeatherView from '../WeatherView.jsx';
import AloneView from './AloneView.jsx';
import CompareView from './CompareView.jsx';
import CooperativeScoreView from './CooperativeScoreView.jsx';
import FieldView from './FieldView.jsx';
import MemberView from './MemberView.jsx';

const VIEWS = {
  plan: FieldView,
  weather: WeatherView,
  alone: AloneView,
  member: MemberView,
  compare: CompareView,
  over: CooperativeScoreView,
};

function Turn(props) {
  const { t } = useTranslation();
  const { state } = props;
  const Phase = VIEWS[state.phase];
  const side = ['member', 'compare'].includes(state.phase) ? 'member' : 'alone';
  const banner = (
    <SeasonBanner
      state={state}
      icon={side === 'member' ? 'people' : 'person'}
      valueLabel={t('games.cooperative.role')}
      value={t(`games.cooperative.${side}`)}
    />
  );
  return <Phase banner={banner} {...props} />;
}

export default function CooperativeScreen(props) {
  return <GameFrame game="cooperative" Turn={Turn} {...props} />;
}
