import { StyleSheet } from 'react-native';
import { colors } from '../constants/colors.js';
import { inputSurface, space } from '../constants/layout.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Touchable from './Touchable.jsx';

/** One choice among a few. An option is { value, label, icon }. */
export default function ChoiceChips({ label, options, value, onChange }) {
  return (
    <Row shouldWrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? colors.onDark : colors.forest;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            <Icon
              name={isChosen ? 'checkmark-circle' : (option.icon ?? 'ellipse-outline')}
              size={20}
              color={ink}
            />
            <AppText variant="label" color={ink}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...inputSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
  },
  chosen: { backgroundColor: colors.forestLight, borderColor: colors.forestLight },
});
