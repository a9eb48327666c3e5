import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import { useIsTextLarge } from '../../../components/largeText.js';
import Row from '../../../components/Row.jsx';
import { colors, tones } from '../../../constants/colors.js';
import { space } from '../../../constants/layout.js';
import { netOf, OUTGOING_LINES } from '../../../domain/games/cooperative.js';
import { formatFrancs, formatNumber } from '../../../utils/formatNumbers.js';
import { describeTrend } from '../figures.js';

/** The two accounts line by line. Large text moves each pair of figures under its label. */
export default function ComparisonTable({ alone, member }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const pair = [styles.pair, isTextLarge && styles.widePair];
  const rows = [
    ['sales', alone.sales, member.sales],
    ...OUTGOING_LINES.map((line) => [line, -alone[line], -member[line]]).filter(
      ([, a, b]) => a || b,
    ),
    ['net', netOf(alone), netOf(member)],
  ];

  function renderRow([line, first, second]) {
    const label = t(`games.lines.${line}`);
    const variant = line === 'net' ? 'tag' : 'caption';
    const tone = first !== second && tones[describeTrend(second - first).tone];
    return (
      <Row
        key={line}
        testID={`line-${line}`}
        accessible
        role="group"
        aria-label={t('games.cooperative.lineLabel', {
          line: label,
          alone: formatFrancs(first),
          member: formatFrancs(second),
        })}
        shouldWrap
        style={styles.row}
      >
        <AppText variant={variant} style={!isTextLarge && styles.label}>
          {label}
        </AppText>
        <Row style={pair}>
          <AppText variant={variant} style={styles.cell}>
            {formatNumber(first)}
          </AppText>
          <AppText
            variant={tone ? 'tag' : variant}
            color={tone.ink}
            style={[styles.cell, { backgroundColor: tone.ground }]}
          >
            {formatNumber(second)}
          </AppText>
        </Row>
      </Row>
    );
  }

  return (
    <Card title={t('games.cooperative.lines')}>
      <Row style={pair}>
        <AppText variant="tag" style={styles.cell}>
          {t('games.cooperative.alone')}
        </AppText>
        <AppText variant="tag" style={styles.cell}>
          {t('games.cooperative.member')}
        </AppText>
      </Row>
      {rows.map(renderRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  label: { flex: 1 },
  pair: { width: '62%', gap: space.xs, marginLeft: 'auto' },
  widePair: { width: '100%' },
  cell: { flex: 1, textAlign: 'right', borderRadius: space.xs },
});
