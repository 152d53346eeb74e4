import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {DeviceEventEmitter, TextInput} from 'react-native';
import {ScrollBody} from '../../src/components/Screen';

const VIEW_HEIGHT = 300;

/** Opens the keyboard for an input at `top`, and returns the `scrollTo` calls. */
function openKeyboard({top, height}) {
  const scrollRef = createRef();
  render(<ScrollBody ref={scrollRef} testID="body" />);
  scrollRef.current.scrollTo.mockClear();
  fireEvent(screen.getByTestId('body'), 'layout', {
    nativeEvent: {layout: {height: VIEW_HEIGHT}},
  });
  TextInput.State = {
    currentlyFocusedInput: () => ({
      measureLayout: (ancestor, onSuccess) => onSuccess(0, top, 200, height),
    }),
  };
  DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {}});
  return scrollRef.current.scrollTo.mock.calls;
}

test('an input below the visible part scrolls into view', () => {
  expect(openKeyboard({top: 500, height: 48})).toEqual([[{y: 304}]]);
});

test('a visible input does not move', () => {
  expect(openKeyboard({top: 100, height: 48})).toEqual([]);
});

test('an input taller than the view keeps its first line visible', () => {
  expect(openKeyboard({top: 500, height: 400})).toEqual([[{y: 500}]]);
});
