import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { radius, space } from '../constants/layout.js';

/** The forest block that opens Welcome and Home. */
export default function Banner({ children }) {
  return <View style={styles.banner}>{children}</View>;
}

const styles = StyleSheet.create({
  banner: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xl,
    backgroundColor: colors.forest,
    borderBottomLeftRadius: radius.banner,
    borderBottomRightRadius: radius.banner,
  },
});
