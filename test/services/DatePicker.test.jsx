import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../../src/services/DatePicker.jsx';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const nativeProps = () => DateTimePicker.mock.lastCall[0];

async function openPicker() {
  const props = {
    day: '2027-03-01',
    confirmLabel: 'Choisir',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  return { props, view: await render(<DatePicker {...props} />) };
}

afterEach(() => jest.restoreAllMocks());

test.each([0, 23])(
  'opens at local noon and gives the local day picked at %i o’clock',
  async (hour) => {
    const { props } = await openPicker();
    expect(nativeProps()).toMatchObject({
      value: new Date(2027, 2, 1, 12),
      positiveButton: { label: 'Choisir' },
    });
    nativeProps().onValueChange({}, new Date(2027, 2, 31, hour, 30));
    expect(props.onChange).toHaveBeenCalledWith('2027-03-31');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  },
);

test('dismissing changes nothing', async () => {
  const { props } = await openPicker();
  nativeProps().onDismiss();
  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('a render keeps the callback, whose change would reset Android’s dialog', async () => {
  const { props, view } = await openPicker();
  const { onValueChange } = nativeProps();
  await view.rerender(<DatePicker {...props} />);
  expect(nativeProps().onValueChange).toBe(onValueChange);
});

test('on iOS the day that the calendar opens on is taken, once, and it stays open', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { props, view } = await openPicker();
  await view.rerender(<DatePicker {...props} day="2027-03-02" />);
  expect(props.onChange.mock.calls).toEqual([['2027-03-01']]);
  nativeProps().onValueChange({}, new Date(2027, 2, 5, 12));
  expect(props.onChange).toHaveBeenLastCalledWith('2027-03-05');
  expect(props.onClose).not.toHaveBeenCalled();
});
