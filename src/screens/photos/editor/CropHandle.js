import {StyleSheet, View} from 'react-native';
import {resizeCrop} from '../../../domain/crop';
import {useText} from '../../../languages/useText';
import {RADII} from '../../../theme/metrics';
import {PALETTES, PHOTO_COLORS} from '../../../theme/palettes';
import {useDrag} from './useDrag';

export const HANDLE_SIZE = 64;

/** The horizontal and the vertical edge of each corner. */
export const CORNER_EDGES = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
};

// A screen reader moves a corner inwards or outwards by this fraction.
const INWARD_OFFSETS = {left: 0.1, top: 0.1, right: -0.1, bottom: -0.1};
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Lies in a parent that exceeds the image of `size` by half a handle on each side. */
export function CropHandle({corner, crop, size, onChange}) {
  const {t} = useText();
  const edges = CORNER_EDGES[corner];
  const [horizontalEdge, verticalEdge] = edges;
  const dragProps = useDrag(crop, size, (startCrop, offset) =>
    onChange(resizeCrop(startCrop, edges, offset)),
  );

  function handleAction({nativeEvent: {actionName}}) {
    const sign = actionName === 'decrement' ? 1 : -1;
    onChange(
      resizeCrop(crop, edges, {
        dx: sign * INWARD_OFFSETS[horizontalEdge],
        dy: sign * INWARD_OFFSETS[verticalEdge],
      }),
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t(`photos.editor.corner.${corner}`)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      style={[
        styles.handle,
        {
          left: crop[horizontalEdge] * size.width,
          top: crop[verticalEdge] * size.height,
        },
      ]}
      {...dragProps}>
      <View style={styles.knob} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 32,
    height: 32,
    borderWidth: 4,
    borderColor: PHOTO_COLORS.text,
    borderRadius: RADII.pill,
    backgroundColor: PALETTES.dark.accent,
  },
});
