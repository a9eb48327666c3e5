import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import { useIsTextLarge } from '../../components/largeText.js';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';

/** A line of a sum. A total is bold, under a rule. */
export default function LedgerRow({ icon, label, value, color = colors.text, isTotal, ...props }) {
  const isTextLarge = useIsTextLarge();
  return (
    <Row accessible shouldWrap style={[styles.row, isTotal && styles.total]} {...props}>
      <View style={isTextLarge ? styles.wrappingLabel : styles.label}>
        <InfoRow icon={icon} color={color} variant={isTotal ? 'label' : 'body'}>
          {label}
        </InfoRow>
      </View>
      <AppText variant={isTotal ? 'title' : 'label'} color={color} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.outline },
  label: { flex: 1 },
  wrappingLabel: { maxWidth: '100%' },
  value: { marginLeft: 'auto' },
});
