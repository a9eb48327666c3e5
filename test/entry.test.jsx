import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { speaker } from './support/fakeExpoAudio.js';

// The production entry with its real services, over fakes of the native libraries.
// This file runs under the iOS preset as well as the Android one.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: false });
    return () => {};
  },
}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-audio', () => require('./support/fakeExpoAudio.js'));
jest.mock('expo-file-system', () => require('./support/fakeExpoFileSystem.js'));
jest.mock('expo-video', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({}));

const PATIENTLY = { timeout: 5000 };
const tap = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name: RegExp(name) }, PATIENTLY));

test('the production entry goes from first launch to every area, offline, with no request', async () => {
  jest.useFakeTimers();
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'nuku',
  });
  global.fetch = jest.fn();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index.js');
  const App = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  await render(<App />);

  await tap('Écouter l’aide');
  await screen.findByRole('button', { name: 'Arrêter l’aide' }, PATIENTLY);
  await tap('Français');
  await tap('Continuer');
  for (const area of [
    'Apprendre',
    'Jeux',
    'Ma ferme',
    'Forum',
    'Bibliothèque',
    'Réglages',
    'Premiers secours',
  ]) {
    await tap(area);
    await screen.findByRole('heading', { name: area }, PATIENTLY);
    await waitFor(() => expect(screen.queryByLabelText('Un instant…')).toBeNull(), PATIENTLY);
    expect(screen.queryByText(/Cet écran s’est arrêté|ne s’ouvrent? pas/)).toBeNull();
    await tap('Retour');
  }
  expect(speaker.players).toHaveLength(1);
  expect(fetch).not.toHaveBeenCalled();
}, 300000);
