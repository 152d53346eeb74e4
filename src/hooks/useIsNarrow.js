import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 360;

/** True on the smallest phones, where a row cannot hold an icon, a title and a badge. */
export function useIsNarrow() {
  return useWindowDimensions().width < NARROW_WIDTH;
}
