import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { useLaunch } from '../hooks/useLaunch.js';
import ReadFailure from './ReadFailure.jsx';
import { ROUTE_GROUPS } from './routeGroups.js';
import ScreenFrame from './ScreenFrame.jsx';
import { loadAreas } from './useScreenGroup.js';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

// Once the first screen is drawn. A failure shows when a screen asks for its area.
const preloadAreas = () => setTimeout(() => loadAreas().catch(() => {}), 300);

export default function AppNavigator({ launch }) {
  const { firstRoute, hasFailed, retry } = useLaunch(launch);

  if (hasFailed) return <ReadFailure onRetry={retry} />;
  if (!firstRoute) return <View style={styles.splash} />;
  return (
    <NavigationContainer theme={THEME} onReady={preloadAreas} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={firstRoute} screenOptions={{ headerShown: false }}>
        {Object.keys(ROUTE_GROUPS).map((name) => (
          <Stack.Screen key={name} name={name} component={ScreenFrame} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    backgroundColor: colors.forest,
  },
});
