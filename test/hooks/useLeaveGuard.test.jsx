import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { DeviceEventEmitter } from 'react-native';
import DiscardDialog from '../../src/components/DiscardDialog.jsx';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard.js';
import { createI18n } from '../../src/i18n/createI18n.js';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const i18n = createI18n();

const Form = ({ route }) => <DiscardDialog {...useLeaveGuard(route.params.isDirty).dialog} />;

const openForm = (isDirty) =>
  render(
    <I18nextProvider i18n={i18n}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Form', params: { isDirty } }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Form" component={Form} />
        </Stack.Navigator>
      </NavigationContainer>
    </I18nextProvider>,
  );

const findDialog = () => screen.container.queryAll(({ props }) => props.onRequestClose)[0];
const look = () => [navigation.getCurrentRoute().name, Boolean(findDialog())];

// Android gives its back button to an open dialog, and otherwise to the app.
const pressBack = () =>
  act(() =>
    findDialog()
      ? findDialog().props.onRequestClose()
      : DeviceEventEmitter.emit('hardwareBackPress'),
  );

test('Android’s back button leaves an untouched form', async () => {
  await openForm(false);
  await pressBack();
  expect(look()).toEqual(['Home', false]);
});

test('on a half-filled form it asks, and a second press only closes the question', async () => {
  await openForm(true);
  await pressBack();
  expect(look()).toEqual(['Form', true]);
  await pressBack();
  expect(look()).toEqual(['Form', false]);

  await pressBack();
  await fireEvent.press(screen.getByText(i18n.t('common.discard')));
  expect(look()).toEqual(['Home', false]);
});
