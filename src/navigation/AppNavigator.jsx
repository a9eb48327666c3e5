import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Later from '../components/Later.jsx';
import StatusStrip from '../components/StatusStrip.jsx';
import { colors } from '../constants/colors.js';
import { useLoad } from '../hooks/useLoad.js';
import { selectHasFinishedWelcome } from '../store/settings/settingsSlice.js';
import BackgroundWork from './BackgroundWork.jsx';
import LaunchDamage from './LaunchDamage.jsx';
import ReadFailure from './ReadFailure.jsx';
import { ROUTE_GROUPS } from './routeGroups.js';
import ScreenFrame from './ScreenFrame.jsx';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
// iOS 26 would go back on a drag from anywhere, which the lesson's slider and the PDF viewer need.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function AppNavigator({ launch }) {
  const { value, isLoading, hasFailed, retry } = useLoad(launch);
  const firstRoute = useSelector(selectHasFinishedWelcome) ? 'Home' : 'LanguageChoice';

  // The phone keeps its splash screen up until something is drawn.
  if (isLoading) return null;
  if (hasFailed || value.isDamaged)
    return (
      <SafeAreaProvider>
        <StatusStrip />
        {hasFailed ? <ReadFailure onRetry={retry} /> : <LaunchDamage onRetry={retry} />}
      </SafeAreaProvider>
    );
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={firstRoute} screenOptions={OPTIONS}>
        {Object.keys(ROUTE_GROUPS).map((name) => (
          <Stack.Screen key={name} name={name} component={ScreenFrame} />
        ))}
      </Stack.Navigator>
      <Later>
        <BackgroundWork />
      </Later>
    </NavigationContainer>
  );
}
