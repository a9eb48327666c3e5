import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors.js';

/** The ground of the phone's status bar, which is transparent and has white text. */
export default function StatusStrip() {
  return <View style={{ height: useSafeAreaInsets().top, backgroundColor: colors.forest }} />;
}
