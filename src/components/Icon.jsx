import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../constants/colors.js';

// Line drawings on a 24-unit grid, for what Ionicons lacks.
const DRAWINGS = {
  maize:
    'M8.5 12C8 6 10 2 12 2s4 4 3.5 10M12 2v14M9.2 6h5.6M8.5 9.5h7M12 22c0-6-3-10-8-11 2 4 1 10 8 11ZM12 22c0-6 3-10 8-11-2 4-1 10-8 11Z',
  tomato:
    'M8 7c-3 .5-5 3-5 6.5C3 18 7 21 12 21s9-3 9-7.5c0-3.5-2-6-5-6.5M12 7.5c0-2 .5-3.5 2-4.5M8 4.5l4 3 4.5-2M7.5 10.5l4.5-3 4.5 3M12 7.5V12',
  chilli: 'M15 7c-1 7-5 11-12 13 10 3 18-4 17.5-12-1.5-2-4-2.5-5.5-1ZM18 6c0-2 1-3.5 3-4',
  onion:
    'M12 6c-1 3-8 4-8 9 0 3 4 5 8 5s8-2 8-5c0-5-7-6-8-9ZM12 6c-4 7-5 11 0 14 5-3 4-7 0-14ZM12 6l-2-4M12 6l2-4M10 22.5l2-2.5 2 2.5',
  okra: 'M14 5 3 21l16-11ZM16.5 7.5 3 21M14 5c3-2 7 2 5 5M18.5 5.5l3-3',
  cassava:
    'M12 2v7M9 3l3 2 3-2M12 9c-3 4-2 9 0 13 2-4 3-9 0-13ZM12 9c-6 0-9 5-9.5 10C6 17 8 14 12 9ZM12 9c6 0 9 5 9.5 10C18 17 16 14 12 9Z',
  yam: 'M19 4c-3-2-5 3-9 6s-8 6-6 9 7 1 11-4 7-9 4-11ZM19 4l2-2M8 15l1.5 1.5M12 11.5l1.5 1.5M15.5 8l1 1',
  soya: 'M20 4c-4-1-6 1-6 4-3 0-5 2-5 5-4 0-6 4-5 7 9 2 18-7 16-16ZM20 4l1.5-2M16.5 8h.5M12.5 12.5h.5M8 16.5h.5',
  hoe: 'M21 21 9 4M11 3 6 6.5M7 6c-3 .5-4.5 4-4.5 8l5.5 1C7.5 12 8.5 9 7 6Z',
  rice: 'M7 22C7 13 8 4 13 3c3-.5 5 2 6 5M7 22c0-4-1.5-8-4-10M7 22c1-3 3-5 5.5-6M13 6c-1.4 1.2-1.2 3 .2 4 1.2-1.2 1.1-2.9-.2-4ZM16.5 10c-1.4 1.2-1.2 3 .2 4 1.2-1.2 1.1-2.9-.2-4ZM20.5 10.5c-1 1.5-.4 3.2 1.2 3.8.9-1.5.3-3.1-1.2-3.8ZM19 16c-1.4 1.2-1.2 3 .2 4 1.2-1.2 1.1-2.9-.2-4Z',
  cocoa:
    'M12 1.5V4M12 4c-9 1-8 12 0 18.5C20 16 21 5 12 4ZM12 4c-3.3 4-3 12 0 18.5M12 4c3.3 4 3 12 0 18.5',
  sheep:
    'M15 9H6c-2 0-3.5 1.5-3.5 3.5S4 16 6 16h8c2 0 3.5-2 4-5.5l3 .5c1 0 1.5-1 1-2l-2.5-3.5C17.5 4 16 6 15 9ZM17 5.5 14 5M5.5 16v5M8.5 16v4M12.5 16v4M15.5 15.5V21',
};

/** Always beside a label, so screen readers skip it. */
export default memo(function Icon({ name, size = 24, color = colors.forest }) {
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
});
