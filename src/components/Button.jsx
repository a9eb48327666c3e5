import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../constants/colors.js';
import { radius, space, target } from '../constants/layout.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const INKS = {
  primary: colors.forest,
  secondary: colors.forest,
  danger: colors.onDark,
  quiet: colors.errorDark,
};

/** While a promise from `onPress` is pending, the button shows a spinner and ignores taps. */
export default function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isLarge,
  style,
  ...props
}) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function press() {
    if (isRunning.current) return;
    const result = onPress();
    if (!result?.then) return;
    isRunning.current = true;
    setIsBusy(true);
    await result.finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={press}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <Icon name={icon} color={ink} size={isLarge ? 28 : 22} />
      )}
      <AppText variant={isLarge ? 'heading' : 'label'} color={ink} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  large: { minHeight: target.large },
  primary: { backgroundColor: colors.lime },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.outline },
  danger: { backgroundColor: colors.error },
  quiet: { backgroundColor: colors.errorPale },
});
