import { memo } from 'react';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { radius } from '../constants/layout.js';

/** A 4:3 drawing, centred if it has a `maxWidth`. Without `alt`, screen readers skip it. */
export default memo(function Picture({ source, alt, maxWidth, style }) {
  const access = alt
    ? { accessible: true, role: 'img', 'aria-label': alt }
    : { 'aria-hidden': true };
  const picture = (
    <View style={[styles.frame, style]} {...access}>
      {/* Pack files are on the phone already, so the disk cache would hold them twice. */}
      {Boolean(source) && (
        <Image source={source} accessibilityLabel="" cachePolicy="memory" style={styles.image} />
      )}
    </View>
  );
  // On a phone the height is worked out before a view's own maxWidth, which would crop the sides.
  return maxWidth ? <View style={[styles.centred, { maxWidth }]}>{picture}</View> : picture;
});

const styles = StyleSheet.create({
  centred: { alignSelf: 'center', width: '100%' },
  frame: {
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.neutralPale,
  },
  image: { width: '100%', height: '100%' },
});
