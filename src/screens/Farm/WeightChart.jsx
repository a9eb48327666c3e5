import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-svg';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { daysBetween, formatDay } from '../../utils/dates.js';
import { formatQuantity } from '../../utils/formatNumbers.js';
import ChartFrame, { CHART_WIDTH } from './ChartFrame.jsx';

const HEIGHT = 110;
const MARGIN = 8;

function placePoints(weighings) {
  const heaviest = Math.max(...weighings.map(({ weightKg }) => weightKg));
  const sinceFirst = ({ date }) => daysBetween(weighings[0].date, date);
  const days = sinceFirst(weighings.at(-1));
  return weighings.map((weighing, at) => [
    MARGIN +
      (CHART_WIDTH - 2 * MARGIN) *
        (days ? sinceFirst(weighing) / days : at / (weighings.length - 1)),
    HEIGHT - ((HEIGHT - MARGIN) * weighing.weightKg) / heaviest,
  ]);
}

/** Two weighings or more, oldest first. */
export default function WeightChart({ weighings }) {
  const { t } = useTranslation();
  const points = placePoints(weighings);
  const [first, last] = [weighings[0], weighings.at(-1)].map(({ id, date, weightKg }) => ({
    id,
    day: formatDay(date),
    weight: formatQuantity(weightKg, 'kg'),
  }));
  const summary = t('farm.sheep.weightSummary', {
    firstWeight: first.weight,
    firstDay: first.day,
    lastWeight: last.weight,
    lastDay: last.day,
  });

  return (
    <Card testID="weight-chart" icon="trending-up" title={t('farm.sheep.weightChart')}>
      <ChartFrame label={summary} height={HEIGHT}>
        <Polygon
          points={[[MARGIN, HEIGHT], ...points, [CHART_WIDTH - MARGIN, HEIGHT]].join(' ')}
          fill={colors.limePale}
        />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.forestLight}
          strokeWidth={3}
        />
        {points.map(([x, y], at) => (
          <Circle key={weighings[at].id} cx={x} cy={y} r={5} fill={colors.forestLight} />
        ))}
      </ChartFrame>
      <Row shouldWrap isSpread>
        {[first, last].map(({ id, day, weight }) => (
          <View key={id}>
            <AppText variant="heading">{weight}</AppText>
            <AppText variant="caption" color={colors.muted}>
              {day}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}
