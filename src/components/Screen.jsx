import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors.js';
import { barSurface, space } from '../constants/layout.js';

/** A scrolling page. `banner` runs edge to edge above it, and `footer` stays in place below. */
export default function Screen({ banner, footer, isDense, children, ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, footer && styles.withFooter, { paddingBottom: insets.bottom }]}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.page}
        contentContainerStyle={styles.scroll}
        {...props}
      >
        {banner}
        <View style={[styles.content, isDense && styles.dense]}>{children}</View>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  withFooter: { backgroundColor: colors.card },
  scroll: { flexGrow: 1 },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  dense: { paddingVertical: space.md, gap: space.sm },
  footer: barSurface,
});
