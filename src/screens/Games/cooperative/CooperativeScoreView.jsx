import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice.jsx';
import { judgeMembership, totalAccounts } from '../../../domain/games/cooperative.js';
import ScoreBanner from '../ScoreBanner.jsx';
import TurnPage from '../TurnPage.jsx';
import Comparison from './Comparison.jsx';

export default function CooperativeScoreView({ scenario, state, onExit }) {
  const { t } = useTranslation();
  const { stars, verdict } = judgeMembership(scenario, state);
  return (
    <TurnPage
      banner={
        <ScoreBanner
          game="cooperative"
          state={state}
          title={t('games.cooperative.total')}
          stars={stars}
          maxStars={state.seasons}
        />
      }
      action={{ icon: 'checkmark', label: t('games.finish'), onPress: onExit }}
    >
      <Comparison {...totalAccounts(state)} message={verdict} />
      <Notice tone="warning" icon="bulb" message={scenario.advice} />
      <Notice message={scenario.notice} />
    </TurnPage>
  );
}
