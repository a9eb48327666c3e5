import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import Logo from '../components/Logo.jsx';
import { colors } from '../constants/colors.js';
import { useLaunch } from '../hooks/useLaunch.js';
import ReadFailure from './ReadFailure.jsx';
import { farmRoutes } from './routes/farmRoutes.js';
import { forumRoutes } from './routes/forumRoutes.js';
import { gameRoutes } from './routes/gameRoutes.js';
import { homeRoutes } from './routes/homeRoutes.js';
import { learnerRoutes, learnRoutes } from './routes/learnRoutes.js';
import { libraryRoutes } from './routes/libraryRoutes.js';
import { settingsRoutes } from './routes/settingsRoutes.js';
import ScreenFrame from './ScreenFrame.jsx';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

// A group is { load, slices, titles }. `load` gives a module that exports `<Route>Screen` for each
// route in `titles`; a route's title is a text key, or null for a screen that draws its own banner.
const ROUTES = [
  homeRoutes,
  learnRoutes,
  learnerRoutes,
  gameRoutes,
  farmRoutes,
  forumRoutes,
  libraryRoutes,
  settingsRoutes,
]
  .flat()
  .flatMap((group) =>
    Object.keys(group.titles).map((name) => ({
      name,
      component: (props) => <ScreenFrame group={group} {...props} />,
    })),
  );

export default function AppNavigator() {
  const { value: firstRoute, hasFailed, retry } = useLaunch();

  if (hasFailed) return <ReadFailure onRetry={retry} />;
  if (!firstRoute) {
    return (
      <View style={styles.splash}>
        <Logo size={160} />
      </View>
    );
  }
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={firstRoute} screenOptions={{ headerShown: false }}>
        {ROUTES.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.forest,
  },
});
