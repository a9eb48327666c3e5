import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../constants/colors.js';
import { typeScale } from '../constants/typography.js';

export default memo(function AppText({ variant = 'body', color, isCentered, style, ...props }) {
  return (
    <Text
      style={[
        styles.text,
        styles[variant],
        isCentered && styles.centered,
        color && { color },
        style,
      ]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  ...typeScale,
  text: { color: colors.text, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
