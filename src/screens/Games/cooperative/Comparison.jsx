import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Notice from '../../../components/Notice.jsx';
import Row from '../../../components/Row.jsx';
import { colors } from '../../../constants/colors.js';
import { gainOf, netOf } from '../../../domain/games/cooperative.js';
import { formatFrancs } from '../../../utils/formatNumbers.js';
import Figure from '../Figure.jsx';
import { describeTrend } from '../figures.js';
import ComparisonTable from './ComparisonTable.jsx';

/** The two nets side by side, why they differ, and then every line. */
export default function Comparison({ alone, member, message }) {
  const { t } = useTranslation();
  const gain = gainOf({ alone, member });
  const title = t(gain < 0 ? 'games.cooperative.loss' : 'games.cooperative.gain', {
    amount: formatFrancs(Math.abs(gain)),
  });
  const renderNet = (side, account, icon, isAhead) => (
    <Figure
      testID={`net-${side}`}
      variant="title"
      tone={isAhead ? 'success' : 'neutral'}
      icon={icon}
      label={t(`games.cooperative.${side}`)}
      value={formatFrancs(netOf(account))}
      style={[styles.net, isAhead && styles.ahead]}
    />
  );
  return (
    <>
      <Row shouldWrap>
        {renderNet('alone', alone, 'person', gain < 0)}
        {renderNet('member', member, 'people', gain > 0)}
      </Row>
      <Notice {...describeTrend(gain)} title={title} message={message} />
      <ComparisonTable alone={alone} member={member} />
    </>
  );
}

const styles = StyleSheet.create({
  net: { flexGrow: 1, borderWidth: 2, borderColor: 'transparent' },
  ahead: { borderColor: colors.success },
});
