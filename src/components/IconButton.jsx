import { StyleSheet } from 'react-native';
import { colors } from '../constants/colors.js';
import { radius, target } from '../constants/layout.js';
import IconDisc from './IconDisc.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({
  icon,
  label,
  size = target.normal,
  ground = 'transparent',
  color = colors.forest,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <IconDisc name={icon} size={size} ground={ground} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radius.round } });
