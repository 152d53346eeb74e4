// Tank coordinates are metres: x to the right, y up from the floor, z away from the camera.
export const TANK = {left: -1.5, right: 1.5, height: 2, front: 1, back: 3};

const FOCAL_LENGTH = 500;
const CAMERA = {x: 0.12, y: 1.15};

function projectPoint([x, y, z]) {
  return [
    (420 + ((x - CAMERA.x) * FOCAL_LENGTH) / z).toFixed(1),
    (240 - ((y - CAMERA.y) * FOCAL_LENGTH) / z).toFixed(1),
  ];
}

export function drawPolygon(points, attributes) {
  return `<polygon points="${points.map(projectPoint).join(' ')}" ${attributes}/>`;
}

export function drawLine(points, color, width, attributes = '') {
  return `<polyline points="${points.map(projectPoint).join(' ')}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" ${attributes}/>`;
}

/** Points of a superellipse: an ellipse for `exponent` 2, a rounded square for 5. */
export function createOutline([u, v], [uRadius, vRadius], exponent = 2) {
  const shapeValue = value =>
    Math.sign(value) * Math.abs(value) ** (2 / exponent);
  return Array.from({length: 40}, (_, index) => {
    const angle = (index * Math.PI) / 20;
    return [
      u + uRadius * shapeValue(Math.cos(angle)),
      v + vRadius * shapeValue(Math.sin(angle)),
    ];
  });
}

/** A reproducible value from 0 to 1. */
export function computeNoise(seed) {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

export function repeatShape(count, drawShape) {
  return Array.from({length: count}, (_, index) => drawShape(index)).join('');
}
