import {screen} from '@testing-library/react-native';
import {createDevice} from '../support/device';
import {pressControl, renderApp} from '../support/renderApp';

function getTabLabels() {
  return screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);
}

test('a tab press selects that tab', async () => {
  await renderApp();

  await pressControl('Jobs', 'tab');

  expect(screen.getByRole('tab', {name: 'Jobs'})).toBeSelected();
});

test('a Japanese phone gets Japanese tabs', async () => {
  await renderApp({device: createDevice({languageTag: 'ja-JP'})});

  expect(getTabLabels()).toEqual(['ホーム', '作業', '台帳', '設定']);
});

test('an unsupported language falls back to English', async () => {
  await renderApp({device: createDevice({languageTag: 'vi-VN'})});

  expect(getTabLabels()).toEqual(['Home', 'Jobs', 'Registers', 'Settings']);
});
