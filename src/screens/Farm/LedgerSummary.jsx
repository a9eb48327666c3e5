import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';
import { formatFrancs } from '../../utils/formatNumbers.js';
import Money, { MONEY_INKS } from './Money.jsx';
import MonthChart from './MonthChart.jsx';
import { word } from './words.js';

export default function LedgerSummary({ income, expense, net, upcoming, bars }) {
  const { t } = useTranslation();
  return (
    <Card>
      {Object.entries({ income, expense }).map(([kind, amount]) => (
        <Row key={kind} shouldWrap isSpread>
          <InfoRow icon={word(t, kind).icon} variant="label" color={MONEY_INKS[kind]}>
            {t(`farm.ledger.${kind}`)}
          </InfoRow>
          <Money testID={`total-${kind}`} kind={kind} amount={amount} />
        </Row>
      ))}
      <Row shouldWrap isSpread style={styles.net}>
        <InfoRow icon="wallet" variant="label" color={colors.text}>
          {t('farm.ledger.net')}
        </InfoRow>
        <Money
          testID="total-net"
          variant="display"
          kind={net < 0 ? 'expense' : 'income'}
          amount={Math.abs(net)}
        />
      </Row>
      {upcoming > 0 && (
        <InfoRow icon="time" variant="caption" color={colors.warningDark}>
          {t('farm.ledger.upcoming', { amount: formatFrancs(upcoming) })}
        </InfoRow>
      )}
      {bars.some((bar) => bar.income || bar.expense) && <MonthChart bars={bars} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  net: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.line },
});
