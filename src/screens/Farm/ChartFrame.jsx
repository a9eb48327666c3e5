import { View } from 'react-native';
import Svg from 'react-native-svg';

export const CHART_WIDTH = 300;

/** A drawing as wide as its card. `label` says in words what it shows. */
export default function ChartFrame({ label, height, children }) {
  return (
    <View accessible role="img" aria-label={label} style={{ aspectRatio: CHART_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${height}`} aria-hidden>
        {children}
      </Svg>
    </View>
  );
}
