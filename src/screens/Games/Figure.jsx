import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import { useIsTextLarge } from '../../components/largeText.js';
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
  const isTextLarge = useIsTextLarge();
  const { ground, ink } = tones[tone];
  return (
    <View style={[styles.figure, { backgroundColor: ground }, style]} {...props}>
      <InfoRow icon={icon} variant="label" color={ink}>
        {label}
      </InfoRow>
      <AppText variant={isTextLarge ? 'title' : variant} color={ink} isCentered>
        {value}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: space.xs, padding: space.md, borderRadius: radius.card },
});
