import { StyleSheet, View } from 'react-native';
import { tones } from '../constants/colors.js';
import { radius, space } from '../constants/layout.js';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import FlankedWords from './FlankedWords.jsx';
import Icon from './Icon.jsx';

/** A message within a screen. `action` is a Button's props. */
export default function Notice({
  title,
  message,
  tone = 'neutral',
  icon = tones[tone].icon,
  action,
}) {
  const { ground, ink } = tones[tone];
  return (
    <View
      {...(tone === 'error' && { role: 'alert', 'aria-live': 'assertive' })}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <FlankedWords before={<Icon name={icon} color={ink} />}>
        {title && (
          <AppText variant="label" color={ink}>
            {title}
          </AppText>
        )}
        {message && <AppText color={ink}>{message}</AppText>}
      </FlankedWords>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.sm, borderRadius: radius.card },
});
