import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors } from '../../constants/colors.js';
import { inputSurface, space } from '../../constants/layout.js';

/** Looks like an input, shows the value chosen, and opens the means of choosing another. */
export default function SelectButton({ name, icon, label, onPress, style }) {
  return (
    <Touchable aria-label={`${name} : ${label}`} style={[styles.button, style]} onPress={onPress}>
      <Icon name={icon} size={20} />
      <AppText style={styles.label}>{label}</AppText>
      <Icon name="chevron-down" size={18} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...inputSurface,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
  },
  label: { marginRight: 'auto' },
});
