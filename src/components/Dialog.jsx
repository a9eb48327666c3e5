import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { colors } from '../constants/colors.js';
import { cardSurface, space } from '../constants/layout.js';
import AppText from './AppText.jsx';

/** Drawn in the app, and scrolling, so that large text never hides its buttons. */
export default function Dialog({ isOpen, title, message, onClose, children }) {
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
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
  sheet: { ...cardSurface, flexGrow: 0, width: '100%', maxWidth: 380, maxHeight: '86%' },
  content: { padding: space.lg, gap: space.md },
});
