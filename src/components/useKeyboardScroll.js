import {useEffect, useRef} from 'react';
import {Keyboard, TextInput} from 'react-native';

// Leaves room for an error message below the input.
const INPUT_MARGIN = 56;

/**
 * Returns the props of a `ScrollView` that scrolls its focused input into view once
 * the keyboard has opened. iOS does not when the view shrinks above the keyboard.
 */
export function useKeyboardScroll(scrollRef) {
  const offsetRef = useRef(0);
  const heightRef = useRef(0);

  useEffect(() => {
    function scrollToInput(left, top, width, height) {
      const y = Math.min(top, top + height + INPUT_MARGIN - heightRef.current);
      if (y > offsetRef.current) {
        scrollRef.current?.scrollTo({y});
      }
    }

    // measureLayout reports nothing for an input outside this view.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        scrollToInput,
      ),
    );
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    scrollEventThrottle: 16,
    onScroll: ({nativeEvent}) => {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({nativeEvent}) => {
      heightRef.current = nativeEvent.layout.height;
    },
  };
}
