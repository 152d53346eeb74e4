import {useRef} from 'react';

/**
 * Returns the responder props of a draggable view. While it is dragged,
 * `onDrag(startCrop, {dx, dy})` receives the offset in fractions of `size`.
 */
export function useDrag(crop, size, onDrag) {
  const startRef = useRef(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({nativeEvent: {pageX, pageY}}) => {
      startRef.current = {crop, pageX, pageY};
    },
    onResponderMove: ({nativeEvent: {pageX, pageY}}) => {
      const start = startRef.current;
      onDrag(start.crop, {
        dx: (pageX - start.pageX) / size.width,
        dy: (pageY - start.pageY) / size.height,
      });
    },
  };
}
