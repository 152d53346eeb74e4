import {nativeWebView} from './support/nativeModules';

import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {HtmlView} from '../../src/device/components/HtmlView';

function renderNativeProps() {
  render(<HtmlView html="<p>Report</p>" accessibilityLabel="Report" />);
  return screen.getByLabelText('Report').props;
}

function requestNavigation(url) {
  renderNativeProps().onShouldStartLoadWithRequest({
    nativeEvent: {url, lockIdentifier: 1},
  });
  const [isAllowed] =
    nativeWebView.shouldStartLoadWithLockIdentifier.mock.lastCall;
  return isAllowed;
}

test('the document is shown with scripts disabled', () => {
  expect(renderNativeProps()).toMatchObject({
    javaScriptEnabled: false,
    newSource: {html: '<p>Report</p>'},
  });
});

test('the initial document may load', () => {
  expect(requestNavigation('about:blank')).toBe(true);
});

test.each(['https://example.com/', 'tel:0312345678'])(
  '%s is neither loaded nor handed to another app',
  url => {
    expect(requestNavigation(url)).toBe(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);
