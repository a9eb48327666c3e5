import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import InfoRow from '../../../components/InfoRow.jsx';
import { hasNextSeason, nextRank } from '../../../domain/games/simulation.js';
import { listBalances } from '../../../domain/games/simulationPlan.js';
import { formatFrancs, formatNumber } from '../../../utils/formatNumbers.js';
import Figure from '../Figure.jsx';
import {
  describeField,
  describeNet,
  describeNextStep,
  formatWeight,
  signedFrancs,
} from '../figures.js';
import LedgerRow from '../LedgerRow.jsx';
import TurnPage from '../TurnPage.jsx';
import BalanceChart from './BalanceChart.jsx';

const times = (factor) => `× ${formatNumber(factor)}`;

export default function HarvestView({ scenario, state, play, banner }) {
  const { t } = useTranslation();
  const season = state.history.at(-1);
  const net = season.revenue - season.cost;
  const canGoOn = hasNextSeason(scenario, state);
  const goal = canGoOn && nextRank(scenario, state);
  return (
    <TurnPage banner={banner} action={describeNextStep(t, canGoOn, play)}>
      <Figure
        {...describeNet(t, net)}
        label={t(net < 0 ? 'games.simulation.loss' : 'games.simulation.profit')}
      >
        <AppText testID="reason" isCentered>
          {season.reason}
        </AppText>
      </Figure>
      <Card title={describeField(t, season)}>
        <LedgerRow
          icon="leaf"
          label={t('games.simulation.baseYield')}
          value={formatWeight(season.baseKg)}
        />
        <LedgerRow
          icon="partly-sunny"
          label={t('games.simulation.weatherFactor')}
          value={times(season.weatherFactor)}
        />
        <LedgerRow
          icon="flower"
          label={t('games.simulation.inputFactor')}
          value={times(season.inputFactor)}
        />
        <LedgerRow
          testID="yield"
          isTotal
          icon="basket"
          label={t('games.simulation.yield')}
          value={formatWeight(season.yieldKg)}
        />
        <LedgerRow
          testID="price"
          icon="pricetag"
          label={t('games.simulation.price')}
          value={formatFrancs(season.pricePerKg)}
        />
      </Card>
      <BalanceChart state={state}>
        <LedgerRow
          icon="time"
          label={t('games.simulation.before')}
          value={formatFrancs(listBalances(state).at(-2))}
        />
        <LedgerRow
          icon="cart"
          label={t('games.simulation.cost')}
          value={signedFrancs(-season.cost)}
        />
        <LedgerRow
          testID="revenue"
          icon="storefront"
          label={t('games.lines.sales')}
          value={signedFrancs(season.revenue)}
        />
        <LedgerRow
          icon="home"
          label={t('games.simulation.living')}
          value={signedFrancs(-season.livingCost)}
        />
        <LedgerRow
          testID="balance"
          isTotal
          icon="wallet"
          label={t('games.simulation.cash')}
          value={formatFrancs(season.balance)}
        />
        {goal && (
          <InfoRow icon="star-outline">
            {t('games.simulation.goal', { amount: formatFrancs(goal.fromCash) })}
          </InfoRow>
        )}
      </BalanceChart>
    </TurnPage>
  );
}
