import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Path, Text } from 'react-native-svg';
import AppText from '../../components/AppText.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';
import { typeScale } from '../../constants/typography.js';
import ChartFrame, { CHART_WIDTH } from './ChartFrame.jsx';
import Money, { MONEY_INKS, signFrancs } from './Money.jsx';
import { nameMonth } from './words.js';

const TOP = 16;
const BARS_HEIGHT = 72;
const HEIGHT = 124;
const LETTERING = {
  fontFamily: typeScale.tag.fontFamily,
  fontSize: typeScale.tag.fontSize,
};

/** Income rises from the axis and expenses hang from it, on one scale. */
function layOut(bars) {
  const [highest, deepest] = ['income', 'expense'].map((kind) =>
    Math.max(...bars.map((bar) => bar[kind])),
  );
  const scale = BARS_HEIGHT / (highest + deepest);
  const axis = TOP + highest * scale;
  const slot = CHART_WIDTH / bars.length;
  const middleOf = (at) => slot * (at + 0.5);
  const trace = (kind, direction) =>
    bars
      .map(
        (bar, at) =>
          `M${middleOf(at)} ${axis}v${bar[kind] && direction * Math.max(2, bar[kind] * scale)}`,
      )
      .join('');
  return {
    axis,
    highest,
    deepest,
    middleOf,
    width: Math.min(28, slot * 0.7),
    up: trace('income', -1),
    down: trace('expense', 1),
  };
}

export default function MonthChart({ bars }) {
  const { t } = useTranslation();
  const [isListed, setIsListed] = useState(false);
  const { axis, highest, deepest, middleOf, width, up, down } = layOut(bars);
  const range = { first: nameMonth(t, bars[0].month), last: nameMonth(t, bars.at(-1).month) };

  return (
    <View testID="month-chart">
      <ChartFrame label={t('farm.ledger.chart', range)} height={HEIGHT}>
        <Path d={`M0 ${TOP}H${CHART_WIDTH}m0 ${BARS_HEIGHT}H0`} stroke={colors.line} />
        <Path d={up} stroke={colors.success} strokeWidth={width} />
        <Path d={down} stroke={colors.error} strokeWidth={width} />
        <Line x1={0} x2={CHART_WIDTH} y1={axis} y2={axis} stroke={colors.forest} />
        {highest > 0 && (
          <Text y={TOP - 4} fill={MONEY_INKS.income} {...LETTERING}>
            {signFrancs('income', highest)}
          </Text>
        )}
        {deepest > 0 && (
          <Text y={TOP + BARS_HEIGHT + 14} fill={MONEY_INKS.expense} {...LETTERING}>
            {signFrancs('expense', deepest)}
          </Text>
        )}
        {bars.map(({ month }, at) => (
          <Text
            key={month}
            x={middleOf(at)}
            y={HEIGHT - 3}
            fill={colors.muted}
            textAnchor="middle"
            {...LETTERING}
          >
            {month.slice(5)}
          </Text>
        ))}
      </ChartFrame>
      <AppText variant="caption" color={colors.muted} isCentered>
        {`${range.first} – ${range.last}`}
      </AppText>
      <Touchable
        aria-label={t('farm.ledger.figures')}
        aria-expanded={isListed}
        style={styles.toggle}
        onPress={() => setIsListed(!isListed)}
      >
        <InfoRow
          icon={isListed ? 'chevron-up' : 'chevron-down'}
          variant="label"
          color={colors.forestLight}
        >
          {t('farm.ledger.figures')}
        </InfoRow>
      </Touchable>
      {isListed &&
        [...bars].reverse().map(({ month, income, expense }) => (
          <View key={month} style={styles.month}>
            <AppText>{nameMonth(t, month)}</AppText>
            <Row shouldWrap isSpread>
              <Money variant="label" kind="income" amount={income} />
              <Money variant="label" kind="expense" amount={expense} />
            </Row>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center' },
  month: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.line },
});
