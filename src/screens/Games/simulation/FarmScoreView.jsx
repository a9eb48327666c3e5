import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.jsx';
import Notice from '../../../components/Notice.jsx';
import { judgeFarm } from '../../../domain/games/simulation.js';
import { sumBy } from '../../../utils/lists.js';
import { describeField, describeTrend, signedFrancs } from '../figures.js';
import LedgerRow from '../LedgerRow.jsx';
import ScoreBanner from '../ScoreBanner.jsx';
import TurnPage from '../TurnPage.jsx';
import BalanceChart from './BalanceChart.jsx';

export default function FarmScoreView({ scenario, state, onExit }) {
  const { t } = useTranslation();
  const { rank, stars, maxStars, habits } = judgeFarm(scenario, state);
  const total = state.history.length;
  return (
    <TurnPage
      banner={
        <ScoreBanner
          game="simulation"
          state={state}
          title={rank.title}
          stars={stars}
          maxStars={maxStars}
        />
      }
      action={{ icon: 'checkmark', label: t('games.finish'), onPress: onExit }}
    >
      <AppText variant="lesson">{rank.message}</AppText>
      {habits.map(({ id, title, count, isKept, message }) => (
        <Notice
          key={id}
          tone={isKept ? 'success' : 'warning'}
          title={t('games.simulation.habit', { title, kept: count, total })}
          message={message}
        />
      ))}
      <BalanceChart state={state}>
        {state.history.map((season, at) => (
          <LedgerRow
            key={at}
            icon={describeTrend(season.revenue - season.cost).icon}
            label={describeField(t, season)}
            value={signedFrancs(season.revenue - season.cost)}
          />
        ))}
        <LedgerRow
          icon="home"
          label={t('games.simulation.living')}
          value={signedFrancs(-sumBy(state.history, (season) => season.livingCost))}
        />
      </BalanceChart>
      <Notice message={scenario.notice} />
    </TurnPage>
  );
}
