import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors.js';
import { barSurface, cardSurface, space } from '../constants/layout.js';
import IconButton from './IconButton.jsx';

const ADD_SIZE = 60;

/**
 * A virtualised list of records with ids. `add` is { label, onPress } for the round add button,
 * and `bar` stays in place below the list.
 */
export default function CardList({ add, bar, ...props }) {
  const insets = useSafeAreaInsets();
  const bottom = (bar ? 0 : insets.bottom) + space.lg;
  return (
    <View style={styles.frame}>
      <FlatList
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={5}
        // Android would close a dialog whose row the keyboard pushes out of sight.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: add ? bottom + ADD_SIZE + space.lg : bottom },
        ]}
        {...props}
      />
      {bar && <View style={[styles.bar, { paddingBottom: insets.bottom + space.sm }]}>{bar}</View>}
      {add && (
        <IconButton
          icon="add"
          size={ADD_SIZE}
          ground={colors.lime}
          style={[styles.add, { bottom }]}
          {...add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  bar: barSurface,
  add: { position: 'absolute', right: space.lg, boxShadow: cardSurface.boxShadow },
});
