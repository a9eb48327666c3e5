import { seasonNumber } from '../../domain/games/season.js';
import { formatFrancs, formatPercent, formatQuantity } from '../../utils/formatNumbers.js';

const withSign = (format) => (value) => (value > 0 ? '+' : '') + format(value);

export const signedFrancs = withSign(formatFrancs);
export const signedPercent = withSign(formatPercent);
export const formatArea = (areaHa) => formatQuantity(areaHa, 'ha');
export const formatWeight = (kg) => formatQuantity(kg, 'kg');

export const formatScore = (t, game, score) =>
  game === 'accounting' ? t('games.points', { count: score }) : formatFrancs(score);

export const describeSeason = (t, state) =>
  t('games.season.number', { number: seasonNumber(state), total: state.seasons });

export const describeField = (t, { cropName, areaHa }) =>
  t('games.season.field', { crop: cropName, area: formatArea(areaHa) });

export const describeSale = (t, { yieldKg, pricePerKg }) =>
  t('games.season.sold', { weight: formatWeight(yieldKg), price: formatFrancs(pricePerKg) });

export const describeTrend = (change) =>
  change < 0 ? { tone: 'error', icon: 'trending-down' } : { tone: 'success', icon: 'trending-up' };

/** The props of a Figure that shows a profit or a loss. */
export const describeNet = (t, net) => ({
  ...describeTrend(net),
  label: t(net < 0 ? 'games.lines.loss' : 'games.lines.profit'),
  value: signedFrancs(net),
});

/** The props of the button that closes a season. */
export const describeNextStep = (t, canGoOn, play) => ({
  icon: canGoOn ? 'arrow-forward' : 'ribbon',
  label: t(canGoOn ? 'games.season.next' : 'games.seeScore'),
  onPress: () => play({ type: 'next' }),
});

export const describePass = (t, hasPassed) =>
  hasPassed
    ? { tone: 'success', icon: 'checkmark-circle', label: t('games.accounting.passed') }
    : { tone: 'warning', icon: 'refresh', label: t('games.accounting.notPassed') };

export const KIND_ICONS = { income: 'add-circle', expense: 'remove-circle', neither: 'ban' };

/** The icon and label of a transaction, or of a line of the income statement. */
export const describeLine = (t, line) => ({
  icon: KIND_ICONS[line.kind ?? line.type] ?? (line.type === 'net' ? 'calculator' : 'folder'),
  label: line.label ?? t(`games.accounting.totals.${line.type}`),
});
