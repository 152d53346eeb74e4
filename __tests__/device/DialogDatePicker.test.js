import {nativeDatePicker} from './support/nativeModules';

import {render, waitFor} from '@testing-library/react-native';

import {DialogDatePicker} from '../../src/device/components/DialogDatePicker';

// Jest resolves iOS files. These calls select the library's own Android files.
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () =>
    jest.requireActual(
      '@react-native-community/datetimepicker/src/DateTimePickerAndroid.android',
    ),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  date: jest.requireActual(
    '@react-native-community/datetimepicker/src/datepicker.android',
  ).default,
}));

const VALUE = new Date(2026, 4, 10);

function createPicker(props) {
  return <DialogDatePicker mode="date" value={VALUE} {...props} />;
}

beforeEach(() => {
  nativeDatePicker.open.mockReturnValue(new Promise(() => {}));
});

test('confirming the dialog calls onChange with the date', async () => {
  nativeDatePicker.open.mockResolvedValue({
    action: 'dateSetAction',
    timestamp: 1800000000000,
  });
  const onChange = jest.fn();
  render(createPicker({onChange}));
  await waitFor(() =>
    expect(onChange.mock.calls).toEqual([[new Date(1800000000000)]]),
  );
});

test('cancelling the dialog calls onDismiss', async () => {
  nativeDatePicker.open.mockResolvedValue({action: 'dismissedAction'});
  const onDismiss = jest.fn();
  render(createPicker({onDismiss}));
  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
});

test('a render with new props does not reopen the dialog', () => {
  const view = render(createPicker({onChange() {}}));
  view.rerender(createPicker({onChange() {}, value: new Date()}));
  expect(nativeDatePicker.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  const view = render(createPicker());
  nativeDatePicker.dismiss.mockClear();
  view.unmount();
  expect(nativeDatePicker.dismiss).toHaveBeenCalledTimes(1);
});
