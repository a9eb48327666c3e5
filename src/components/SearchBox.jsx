import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../constants/colors.js';
import { inputSurface, target } from '../constants/layout.js';
import { typeScale } from '../constants/typography.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';

export default function SearchBox({ label, ...props }) {
  return (
    <Row style={styles.box}>
      <Icon name="search" color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={100}
        style={styles.input}
        {...props}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { ...inputSurface, paddingVertical: 0 },
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: target.normal,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
