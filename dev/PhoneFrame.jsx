import { StyleSheet, View } from 'react-native';
import { colors } from '../src/constants/colors.js';

/** Holds the app to a phone's width in a wide browser. */
export default function PhoneFrame({ children }) {
  return (
    <View style={styles.desk}>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: colors.line },
  phone: { flex: 1, width: '100%', maxWidth: 440, overflow: 'hidden' },
});
