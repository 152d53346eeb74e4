import {
  computeNoise,
  createOutline,
  drawLine,
  drawPolygon,
  repeatShape,
  TANK,
} from './perspective';

const {left, right, height, front, back} = TANK;

// Each surface is a grid of 1 m panels; `locate` maps panel coordinates to the tank.
const WALLS = [
  {columnCount: 3, color: '#D5DAC8', locate: ([u, v]) => [left + u, v, back]},
  {columnCount: 2, color: '#AEB9AA', locate: ([u, v]) => [left, v, front + u]},
  {columnCount: 2, color: '#BAC4B4', locate: ([u, v]) => [right, v, front + u]},
];
const FLOOR = {
  columnCount: 3,
  color: '#E2E4D2',
  locate: ([u, v]) => [left + u, 0, front + v],
};
const CEILING = {
  columnCount: 3,
  color: '#77867F',
  locate: ([u, v]) => [left + u, height, front + v],
};

function createRectangle(u, v, width, length) {
  return [
    [u, v],
    [u + width, v],
    [u + width, v + length],
    [u, v + length],
  ];
}

function drawSurface({columnCount, color, locate}) {
  return repeatShape(columnCount * 2, index => {
    const u = index % columnCount;
    const v = Math.floor(index / columnCount);
    const createBulge = (offset, radius) =>
      createOutline([u + 0.5, v + offset], [radius, radius], 5).map(locate);
    return [
      drawPolygon(
        createRectangle(u, v, 1, 1).map(locate),
        `fill="${color}" stroke="#66746E" stroke-width="3.5"`,
      ),
      drawPolygon(createBulge(0.475, 0.39), 'fill="#33423C" opacity=".16"'),
      drawPolygon(createBulge(0.5, 0.38), `fill="${color}"`),
      drawPolygon(createBulge(0.5, 0.38), 'fill="url(#bulge)"'),
    ].join('');
  });
}

export function drawFloorPatch(center, radii, attributes) {
  return drawPolygon(
    createOutline(center, radii).map(FLOOR.locate),
    attributes,
  );
}

export function drawTank() {
  return [CEILING, FLOOR, ...WALLS].map(drawSurface).join('');
}

export function drawWallStains(opacity) {
  const stains = WALLS.map(({columnCount, locate}) => {
    const band = createRectangle(0, 0, columnCount, 1.4).map(locate);
    const streaks = repeatShape(columnCount * 7, index => {
      const u = computeNoise(index + columnCount) * columnCount;
      const ends = [
        [u, 1.4],
        [u, 1.2 - computeNoise(index + 40)],
      ];
      return drawLine(ends.map(locate), '#8A5A26', 5, 'opacity=".22"');
    });
    return (
      drawPolygon(band, 'fill="#A8803E" opacity=".38"') +
      drawLine(band.slice(2), '#7A4E1E', 8, 'opacity=".6"') +
      streaks
    );
  });
  return `<g opacity="${opacity}" filter="url(#soft)">${stains.join('')}</g>`;
}

export function drawSediment(opacity) {
  const patches = repeatShape(26, index =>
    drawFloorPatch(
      [
        0.3 + computeNoise(index + 1) * 2.4,
        0.5 + computeNoise(index + 9) * 1.3,
      ],
      [0.1 + computeNoise(index + 5) * 0.3, 0.14],
      'fill="#6E4018" opacity=".34"',
    ),
  );
  const film = drawPolygon(
    createRectangle(0, 0, 3, 2).map(FLOOR.locate),
    'fill="#A9783A" opacity=".5"',
  );
  return `<g opacity="${opacity}" filter="url(#soft)">${film}${patches}</g>`;
}

export function drawWater(level, color) {
  const locate = ([u, v]) => [left + u, level, 0.4 + v];
  const ripples = repeatShape(22, index => {
    const u = computeNoise(index + 3) * 2.6;
    const v = 0.7 + computeNoise(index + 17) * 1.8;
    const ends = [
      [u, v],
      [u + 0.3, v],
    ];
    return drawLine(ends.map(locate), '#FFF', 2, 'opacity=".35"');
  });
  const surface = createRectangle(0, 0, 3, 2.6).map(locate);
  return drawPolygon(surface, `fill="${color}" opacity=".66"`) + ripples;
}

export function drawLadder() {
  const drawRails = (offset, color, width) => {
    const rails = [0.85, 1.22].map(x =>
      drawLine(
        [0, height].map(y => [x + offset, y, 2.8]),
        color,
        width,
      ),
    );
    const rungs = repeatShape(6, index =>
      drawLine(
        [0.85, 1.22].map(x => [x + offset, 0.25 + index * 0.3, 2.8]),
        color,
        width - 1,
      ),
    );
    return rails.join('') + rungs;
  };
  const manhole = createOutline([1, 2.55], [0.32, 0.3]).map(([x, z]) => [
    x,
    height,
    z,
  ]);
  return (
    drawPolygon(manhole, 'fill="#F4FBFF" stroke="#4B5955" stroke-width="4"') +
    `<g opacity=".18">${drawRails(0.06, '#000', 7)}</g>` +
    drawRails(0, '#475A64', 8) +
    drawRails(-0.008, '#9DB0B8', 2.5)
  );
}
