import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors.js';
import { cardSurface, space } from '../constants/layout.js';
import AppText from './AppText.jsx';

/**
 * Drawn in the app, and scrolling, so that large text never hides its buttons. With `hasField` it
 * sits at the top, since Android may not tell a dialog's window about the keyboard.
 */
export default function Dialog({ isOpen, title, message, hasField, onClose, children }) {
  const insets = useSafeAreaInsets();

  // KeyboardAvoidingView makes no room for a keyboard that opened before it was mounted.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;
  const margins = { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, hasField && styles.top]}
      >
        <ScrollView
          style={[styles.sheet, margins]}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message && <AppText>{message}</AppText>}
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  top: { justifyContent: 'flex-start' },
  sheet: { ...cardSurface, flexGrow: 0, width: '100%', maxWidth: 380 },
  content: { padding: space.lg, gap: space.md },
});
