import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Dialog from '../../src/components/Dialog.jsx';
import { space } from '../../src/constants/layout.js';

const HEIGHT = 640;
const INSETS = { top: 52, bottom: 48, left: 0, right: 0 };

const dialog = (isOpen) => (
  <SafeAreaInsetsContext value={INSETS}>
    <Dialog isOpen={isOpen} title="Titre" />
  </SafeAreaInsetsContext>
);

const findSheet = () => screen.container.queryAll(({ type }) => type === 'RCTScrollView')[0];

/** The highest and lowest points that a long dialog reaches. */
function findReach() {
  const { marginTop, marginBottom } = StyleSheet.flatten(findSheet().props.style);
  const { paddingBottom } = StyleSheet.flatten(findSheet().parent.props.style);
  return [marginTop, HEIGHT - paddingBottom - marginBottom];
}

test('a dialog stays clear of the system bars and the keyboard', async () => {
  await render(dialog(true));
  const layout = { x: 0, y: 0, width: 360, height: HEIGHT };
  await act(() => findSheet().parent.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  expect(findReach()).toEqual([INSETS.top + space.lg, HEIGHT - INSETS.bottom - space.lg]);

  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 350 } }));
  expect(findReach()).toEqual([INSETS.top + space.lg, 350 - space.lg]);
});

test('opening a dialog puts away the keyboard of the screen behind it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await render(dialog(false));
  expect(dismiss).not.toHaveBeenCalled();
  await screen.rerender(dialog(true));
  await screen.rerender(dialog(true));
  expect(dismiss).toHaveBeenCalledTimes(1);
});
