// A crop is `{left, top, right, bottom}`, in fractions of the image as displayed.
export const FULL_CROP = {left: 0, top: 0, right: 1, bottom: 1};
const MIN_CROP_SIZE = 0.25;

function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function isFullCrop(crop) {
  return Object.keys(FULL_CROP).every(edge => crop[edge] === FULL_CROP[edge]);
}

/** Moves `edges` by `dx` and `dy`, within the image and the minimum size. */
export function resizeCrop(crop, edges, {dx, dy}) {
  const {left, top, right, bottom} = crop;
  const positions = {
    left: clampNumber(left + dx, 0, right - MIN_CROP_SIZE),
    top: clampNumber(top + dy, 0, bottom - MIN_CROP_SIZE),
    right: clampNumber(right + dx, left + MIN_CROP_SIZE, 1),
    bottom: clampNumber(bottom + dy, top + MIN_CROP_SIZE, 1),
  };
  return {
    ...crop,
    ...Object.fromEntries(edges.map(edge => [edge, positions[edge]])),
  };
}

/** Moves the whole crop by `dx` and `dy`, within the image. */
export function moveCrop({left, top, right, bottom}, {dx, dy}) {
  const shiftX = clampNumber(dx, -left, 1 - right);
  const shiftY = clampNumber(dy, -top, 1 - bottom);
  return {
    left: left + shiftX,
    top: top + shiftY,
    right: right + shiftX,
    bottom: bottom + shiftY,
  };
}

/** Returns the same area after the image turns clockwise by `degrees`, a multiple of 90. */
export function rotateCrop(crop, degrees) {
  if (degrees === 0) {
    return crop;
  }
  const {left, top, right, bottom} = crop;
  return rotateCrop(
    {left: 1 - bottom, top: left, right: 1 - top, bottom: right},
    degrees - 90,
  );
}

/** Returns the pixels of an unrotated image that `crop` covers after `rotation`. */
export function toPixelRectangle({crop, rotation}, {width, height}) {
  const {left, top, right, bottom} = rotateCrop(crop, (360 - rotation) % 360);
  const x = Math.floor(left * width);
  const y = Math.floor(top * height);
  return {
    x,
    y,
    width: Math.min(Math.ceil(right * width), width) - x,
    height: Math.min(Math.ceil(bottom * height), height) - y,
  };
}
