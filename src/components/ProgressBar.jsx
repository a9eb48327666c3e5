import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { radius, space } from '../constants/layout.js';

export default memo(function ProgressBar({ percent, label }) {
  const value = Math.min(100, Math.round(percent));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${value}%` }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.success },
});
