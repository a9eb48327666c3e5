import { StyleSheet, View } from 'react-native';
import { space } from '../constants/layout.js';

/** Children side by side. With `shouldWrap`, large text pushes them onto the next line. */
export default function Row({ shouldWrap, isSpread, style, ...props }) {
  return (
    <View
      style={[styles.row, shouldWrap && styles.wrap, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
