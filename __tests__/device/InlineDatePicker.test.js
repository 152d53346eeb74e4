import './support/nativeModules';

import {render, screen} from '@testing-library/react-native';

import {InlineDatePicker} from '../../src/device/components/InlineDatePicker';

const VALUE = new Date(2026, 4, 10);

function renderNativeProps(props) {
  render(
    <InlineDatePicker
      mode="date"
      value={VALUE}
      language="ja"
      colorScheme="dark"
      {...props}
    />,
  );
  return screen.root.props;
}

test("the calendar uses the app's language and theme", () => {
  expect(renderNativeProps()).toMatchObject({
    date: VALUE.getTime(),
    displayIOS: 'inline',
    locale: 'ja',
    themeVariant: 'dark',
  });
});

test('onChange receives the picked date', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2026, 4, 11);
  renderNativeProps({onChange}).onChange({
    nativeEvent: {timestamp: pickedDate.getTime()},
  });
  expect(onChange.mock.calls).toEqual([[pickedDate]]);
});
