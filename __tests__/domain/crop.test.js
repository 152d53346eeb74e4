import fc from 'fast-check';
import {
  FULL_CROP,
  moveCrop,
  resizeCrop,
  rotateCrop,
  toPixelRectangle,
} from '../../src/domain/crop';

const TOP_LEFT_QUARTER = {left: 0, top: 0, right: 0.5, bottom: 0.5};

test('a corner moves only its own edges', () => {
  expect(
    resizeCrop(FULL_CROP, ['right', 'bottom'], {dx: -0.5, dy: -0.5}),
  ).toEqual(TOP_LEFT_QUARTER);
});

test('a corner stops a quarter of the image from the opposite corner', () => {
  expect(resizeCrop(FULL_CROP, ['left', 'top'], {dx: 2, dy: 2})).toMatchObject({
    left: 0.75,
    top: 0.75,
  });
});

test('a moved crop keeps its size at the edge of the image', () => {
  expect(moveCrop(TOP_LEFT_QUARTER, {dx: 2, dy: -2})).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('a crop turns with its image', () => {
  expect(rotateCrop(TOP_LEFT_QUARTER, 90)).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test.each([
  [0, {x: 0, y: 0}],
  [90, {x: 0, y: 150}],
  [180, {x: 200, y: 150}],
  [270, {x: 200, y: 0}],
])(
  'after a turn of %i degrees the top left quarter starts at pixel %p',
  (rotation, origin) => {
    expect(
      toPixelRectangle(
        {crop: TOP_LEFT_QUARTER, rotation},
        {width: 400, height: 300},
      ),
    ).toEqual({
      ...origin,
      width: 200,
      height: 150,
    });
  },
);

test('any sequence of drags gives a rectangle inside the image', () => {
  const distance = fc.double({min: -2, max: 2, noNaN: true});
  const length = fc.integer({min: 1, max: 1600});
  const drag = fc.record({
    edges: fc.constantFrom(null, ['left', 'top'], ['right', 'bottom']),
    dx: distance,
    dy: distance,
  });
  const applyDrag = (crop, {edges, ...offset}) =>
    edges ? resizeCrop(crop, edges, offset) : moveCrop(crop, offset);

  fc.assert(
    fc.property(
      fc.array(drag),
      fc.constantFrom(0, 90, 180, 270),
      fc.record({width: length, height: length}),
      (drags, rotation, size) => {
        const crop = drags.reduce(applyDrag, FULL_CROP);
        const {x, y, width, height} = toPixelRectangle({crop, rotation}, size);
        return (
          Math.min(x, y) >= 0 &&
          Math.min(width, height) >= 1 &&
          x + width <= size.width &&
          y + height <= size.height
        );
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});
