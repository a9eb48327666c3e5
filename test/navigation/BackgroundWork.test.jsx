import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import BackgroundWork from '../../src/navigation/BackgroundWork.jsx';
import { selectIsOpen } from '../../src/store/persistence/persistenceThunks.js';
import { LAUNCH_SLICES } from '../../src/store/persistence/storedSlices.js';
import { createTestPhone } from '../support/testPhone.js';

const Stack = createNativeStackNavigator();
const Blank = () => null;

async function launch() {
  const phone = createTestPhone({ network: { watch: () => () => {} } });
  const store = await phone.launch(LAUNCH_SLICES);
  const navigation = createNavigationContainerRef();
  jest.useFakeTimers();
  await render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={Blank} />
          <Stack.Screen name="Other" component={Blank} />
        </Stack.Navigator>
        <BackgroundWork />
      </NavigationContainer>
    </Provider>,
  );
  return { navigation, isFarmOpen: () => selectIsOpen(store.getState(), 'farm') };
}

const wait = () => act(() => jest.advanceTimersByTimeAsync(10000));

afterEach(() => jest.useRealTimers());

test('the farm is read ahead while the user looks at Home', async () => {
  const { isFarmOpen } = await launch();
  expect(isFarmOpen()).toBe(false);
  await wait();
  expect(isFarmOpen()).toBe(true);
});

test('nothing is read ahead once the user has opened another screen', async () => {
  const { navigation, isFarmOpen } = await launch();
  await act(() => navigation.navigate('Other'));
  await wait();
  expect(isFarmOpen()).toBe(false);
});
