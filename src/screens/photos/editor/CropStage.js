import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {moveCrop} from '../../../domain/crop';
import {SPACING} from '../../../theme/metrics';
import {PALETTES, PHOTO_COLORS} from '../../../theme/palettes';
import {CORNER_EDGES, CropHandle, HANDLE_SIZE} from './CropHandle';
import {useDrag} from './useDrag';

// Keeps the handles clear of the screen's edges, where a swipe goes back on Android.
const STAGE_MARGIN = HANDLE_SIZE + 2 * SPACING.sm;

/** Returns `size` after a turn by `rotation` degrees. */
function rotateSize({width, height}, rotation) {
  return rotation % 180 === 0
    ? {width, height}
    : {width: height, height: width};
}

/** Scales `size` to fill `stageSize`, leaving room for the handles. */
function fitSize({width, height}, stageSize) {
  const scale = Math.min(
    (stageSize.width - STAGE_MARGIN) / width,
    (stageSize.height - STAGE_MARGIN) / height,
  );
  return {width: width * scale, height: height * scale};
}

function CropArea({uri, size, crop, rotation, onChange}) {
  const dragProps = useDrag(crop, size, (startCrop, offset) =>
    onChange(moveCrop(startCrop, offset)),
  );
  const margins = {
    left: crop.left * size.width,
    top: crop.top * size.height,
    right: (1 - crop.right) * size.width,
    bottom: (1 - crop.bottom) * size.height,
  };
  const shadeWidths = {
    borderLeftWidth: margins.left,
    borderTopWidth: margins.top,
    borderRightWidth: margins.right,
    borderBottomWidth: margins.bottom,
  };
  return (
    <View>
      <View style={[styles.picture, size]}>
        <Image
          source={{uri}}
          style={[
            rotateSize(size, rotation),
            {transform: [{rotate: `${rotation}deg`}]},
          ]}
        />
        <View style={[styles.shade, shadeWidths]} />
        <View style={[styles.frame, margins]} {...dragProps}>
          <View style={styles.columnGuides} />
          <View style={styles.rowGuides} />
        </View>
      </View>
      {Object.keys(CORNER_EDGES).map(corner => (
        <CropHandle
          key={corner}
          corner={corner}
          crop={crop}
          size={size}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

/** Shows `photo` turned by `rotation`, under a crop frame that can be moved and resized. */
export function CropStage({photo, rotation, ...areaProps}) {
  const [stageSize, setStageSize] = useState(null);
  return (
    <View
      testID="crop-stage"
      onLayout={({nativeEvent}) => setStageSize(nativeEvent.layout)}
      style={styles.stage}>
      {stageSize && (
        <CropArea
          size={fitSize(rotateSize(photo, rotation), stageSize)}
          rotation={rotation}
          {...areaProps}
        />
      )}
    </View>
  );
}

const guides = {
  position: 'absolute',
  borderColor: PHOTO_COLORS.text,
  opacity: 0.5,
};

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PHOTO_COLORS.background,
    userSelect: 'none',
  },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: HANDLE_SIZE / 2,
  },
  shade: {position: 'absolute', inset: 0, borderColor: PALETTES.dark.scrim},
  frame: {position: 'absolute', borderWidth: 2, borderColor: PHOTO_COLORS.text},
  columnGuides: {
    ...guides,
    left: '33%',
    right: '33%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rowGuides: {
    ...guides,
    top: '33%',
    bottom: '33%',
    width: '100%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
