import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useAppStateChange} from './useAppStateChange';

const SAVE_DELAY_MS = 400;

/**
 * Holds what is being typed, and calls `onSave(text)` after a pause, on
 * `flushText`, on navigation, on unmount and on backgrounding. A pause does
 * not save text for which `isUnfinished(text)` is true.
 */
export function useAutosavedText({initialText, onSave, isUnfinished}) {
  const [text, setText] = useState(initialText);
  const pendingTextRef = useRef(null);
  const isFocused = useIsFocused();
  const savesOnPause = !isUnfinished?.(text);

  function flushText() {
    const pendingText = pendingTextRef.current;
    pendingTextRef.current = null;
    if (pendingText !== null) {
      onSave(pendingText);
    }
  }

  const flushLatestText = useEffectEvent(flushText);
  useAppStateChange(flushText);
  useEffect(() => () => flushLatestText(), [isFocused]);
  useEffect(() => {
    const timer =
      savesOnPause && setTimeout(() => flushLatestText(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [savesOnPause, text]);

  return {
    text,
    flushText,

    changeText(nextText) {
      pendingTextRef.current = nextText;
      setText(nextText);
    },

    /** Replaces the text without saving it or what was pending. */
    resetText(nextText) {
      pendingTextRef.current = null;
      setText(nextText);
    },
  };
}
