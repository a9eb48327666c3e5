import { Pressable, StyleSheet } from 'react-native';
import { target } from '../constants/layout.js';

/** The base of every control: a role, a thumb-sized target, and a sign that it was pressed. */
export default function Touchable({ role = 'button', isDisabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: target.normal, minWidth: target.normal },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
