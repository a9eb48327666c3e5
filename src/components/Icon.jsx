import Ionicons from '@expo/vector-icons/Ionicons';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../constants/colors.js';

// Line drawings on a 24-unit grid, for what Ionicons lacks.
const DRAWINGS = {
  rice: 'M7 22C7 13 8 4 13 3c3-.5 5 2 6 5M7 22c0-4-1.5-8-4-10M7 22c1-3 3-5 5.5-6M13 6c-1.4 1.2-1.2 3 .2 4 1.2-1.2 1.1-2.9-.2-4ZM16.5 10c-1.4 1.2-1.2 3 .2 4 1.2-1.2 1.1-2.9-.2-4ZM20.5 10.5c-1 1.5-.4 3.2 1.2 3.8.9-1.5.3-3.1-1.2-3.8ZM19 16c-1.4 1.2-1.2 3 .2 4 1.2-1.2 1.1-2.9-.2-4Z',
  cocoa:
    'M12 1.5V4M12 4c-9 1-8 12 0 18.5C20 16 21 5 12 4ZM12 4c-3.3 4-3 12 0 18.5M12 4c3.3 4 3 12 0 18.5',
  sheep:
    'M15 9H6c-2 0-3.5 1.5-3.5 3.5S4 16 6 16h8c2 0 3.5-2 4-5.5l3 .5c1 0 1.5-1 1-2l-2.5-3.5C17.5 4 16 6 15 9ZM17 5.5 14 5M5.5 16v5M8.5 16v4M12.5 16v4M15.5 15.5V21',
};

/** Always beside a label, so screen readers skip it. */
export default function Icon({ name, size = 24, color = colors.forest }) {
  if (!(name in DRAWINGS)) return <Ionicons name={name} size={size} color={color} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={DRAWINGS[name]}
        fill="none"
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
