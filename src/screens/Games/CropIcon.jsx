import Svg, { Circle, Path } from 'react-native-svg';
import IconDisc from '../../components/IconDisc.jsx';
import { colors } from '../../constants/colors.js';

const SIZE = 52;

// Each drawing is a list of [fill, path] on a 32-unit grid.
const DRAWINGS = {
  pod: [
    [colors.success, 'M25 6C14 6 7 14 6 26c12 0 20-9 19-20Z'],
    [
      colors.lime,
      'M9.5 20.5a2.5 2.5 0 1 0 0-.1ZM13.5 16a2.5 2.5 0 1 0 0-.1ZM17.5 11.5a2.5 2.5 0 1 0 0-.1Z',
    ],
  ],
  bean: [
    [colors.card, 'M19 6c-5 0-4 5-6 7s-7 2-7 7c0 8 12 7 17 1 5-7 3-15-4-15Z'],
    [colors.forest, 'M14.3 10.5c5 3 0 9-4 4.1 2.5-1 3.3-1.6 4-4.1Z'],
  ],
};

export default function CropIcon({ name }) {
  if (!(name in DRAWINGS)) return <IconDisc name={name} size={SIZE} />;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 32 32" aria-hidden>
      <Circle cx={16} cy={16} r={16} fill={colors.limePale} />
      {DRAWINGS[name].map(([fill, path]) => (
        <Path key={path} d={path} fill={fill} stroke={colors.forest} strokeLinejoin="round" />
      ))}
    </Svg>
  );
}
