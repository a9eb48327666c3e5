import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors.js';
import { radius, space } from '../constants/layout.js';

/** The forest block that opens Welcome and Home. */
export default function Banner({ children }) {
  const insets = useSafeAreaInsets();
  return <View style={[styles.banner, { paddingTop: insets.top + space.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  banner: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
    backgroundColor: colors.forest,
    borderBottomLeftRadius: radius.banner,
    borderBottomRightRadius: radius.banner,
  },
});
