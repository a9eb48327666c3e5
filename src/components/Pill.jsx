import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { tones } from '../constants/colors.js';
import { space } from '../constants/layout.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';

export default memo(function Pill({ label, tone = 'neutral', icon = tones[tone].icon }) {
  const { ground, ink } = tones[tone];
  return (
    <Row style={[styles.pill, { backgroundColor: ground }]}>
      <Icon name={icon} size={16} color={ink} />
      <AppText variant="tag" color={ink}>
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  pill: {
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: space.lg,
  },
});
