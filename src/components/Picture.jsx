import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { radius } from '../constants/layout.js';

/** A 4:3 drawing. Without `alt` it is decoration, and screen readers skip it. */
export default function Picture({ source, alt, style }) {
  const access = alt
    ? { accessible: true, role: 'img', 'aria-label': alt }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.frame, style]} {...access}>
      {/* Pack files are on the phone already, so the disk cache would hold them twice. */}
      {Boolean(source) && (
        <Image source={source} accessibilityLabel="" cachePolicy="memory" style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.neutralPale,
  },
  image: { width: '100%', height: '100%' },
});
