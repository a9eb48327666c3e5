import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import { tones } from '../../constants/colors.js';
import { radius, space } from '../../constants/layout.js';

/** One big number under its label. */
export default function Figure({
  icon,
  label,
  value,
  tone = 'neutral',
  variant = 'display',
  style,
  children,
  ...props
}) {
  const { ground, ink } = tones[tone];
  return (
    <View style={[styles.figure, { backgroundColor: ground }, style]} {...props}>
      <InfoRow icon={icon} variant="label" color={ink}>
        {label}
      </InfoRow>
      {/* With large text the unit takes the next line, so that no digit is cut. */}
      <AppText variant={variant} color={ink} isCentered>
        {value.replace('\u00a0', ' ')}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: space.xs, padding: space.md, borderRadius: radius.card },
});
