import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { space } from '../constants/layout.js';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import IconDisc from './IconDisc.jsx';

/** Fills a screen that is empty, offline or failed. `action` is a Button's props. */
export default function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.frame}>
      <IconDisc name={icon} size={112} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color={colors.muted} isCentered>
        {message}
      </AppText>
      {action && <Button isLarge style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.lg,
  },
  action: { alignSelf: 'stretch', marginTop: space.sm },
});
