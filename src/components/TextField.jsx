import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../constants/colors.js';
import { inputSurface, target } from '../constants/layout.js';
import { typeScale } from '../constants/typography.js';
import Field from './Field.jsx';

export default function TextField({ label, icon = 'create-outline', hint, error, ...props }) {
  return (
    <Field label={label} icon={icon} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
        ]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...inputSurface, ...typeScale.body, color: colors.text },
  multiline: { minHeight: 2 * target.large, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
});
