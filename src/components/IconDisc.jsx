import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { radius } from '../constants/layout.js';
import Icon from './Icon.jsx';

export default memo(function IconDisc({
  name,
  size = 44,
  ground = colors.limePale,
  color = colors.forestLight,
}) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={name} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
