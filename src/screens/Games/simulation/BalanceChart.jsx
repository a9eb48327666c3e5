import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import Row from '../../../components/Row.jsx';
import { colors } from '../../../constants/colors.js';
import { space } from '../../../constants/layout.js';
import { listBalances } from '../../../domain/games/simulationPlan.js';
import { formatFrancs } from '../../../utils/formatNumbers.js';

const HEIGHT = 96;

/** A bar for the starting cash and for each season. The seasons still to play are left empty. */
export default function BalanceChart({ state, children }) {
  const { t } = useTranslation();
  const balances = listBalances(state);
  const top = Math.max(1, ...balances);
  const label = t('games.simulation.historyLabel', {
    amounts: balances.map(formatFrancs).join(', '),
  });

  function styleBar(at) {
    if (at >= balances.length) return null;
    const height = Math.max(space.xs, (HEIGHT * balances[at]) / top);
    if (at === 0) return { height, backgroundColor: colors.outline };
    return {
      height,
      backgroundColor: balances[at] < balances[at - 1] ? colors.error : colors.success,
    };
  }

  return (
    <Card title={t('games.simulation.history')}>
      <Row accessible role="img" aria-label={label} style={styles.chart}>
        {Array.from({ length: state.seasons + 1 }, (_, at) => (
          <View key={at} style={styles.column}>
            <View style={[styles.bar, styleBar(at)]} />
            <AppText variant="tag" color={colors.muted} isCentered>
              {at}
            </AppText>
          </View>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end', gap: space.xs },
  column: { flex: 1 },
  bar: { height: space.xs, borderRadius: space.xs, backgroundColor: colors.line },
});
