import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { inputSurface, target } from '../constants/layout.js';
import { typeScale } from '../constants/typography.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';

/** The label lies under the input, where it can wrap: large text would cut a placeholder short. */
export default function SearchBox({ label, value, ...props }) {
  return (
    <Row style={styles.box}>
      <Icon name="search" color={colors.muted} />
      <View style={styles.words}>
        <View aria-hidden style={value !== '' && styles.unseen}>
          <AppText color={colors.muted}>{label}</AppText>
        </View>
        <TextInput
          role="searchbox"
          aria-label={label}
          enterKeyHint="search"
          autoCorrect={false}
          maxLength={100}
          style={[StyleSheet.absoluteFill, styles.input]}
          value={value}
          {...props}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { ...inputSurface, paddingVertical: 0 },
  words: { flex: 1, justifyContent: 'center', minHeight: target.normal },
  unseen: { opacity: 0 },
  input: {
    ...typeScale.body,
    width: '100%',
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
