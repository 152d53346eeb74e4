import {
  BALL_TAP,
  BUCKET,
  CRACK,
  drawSpray,
  INFLOW,
  PUMP,
  SQUEEGEE,
  WORKER,
} from './tankEquipment';
import {
  drawFloorPatch,
  drawLadder,
  drawSediment,
  drawTank,
  drawWallStains,
  drawWater,
} from './tankInterior';

const DEFINITIONS = `<defs>
  <linearGradient id="bulge" x2=".4" y2="1"><stop stop-color="#FFF" stop-opacity=".5"/><stop offset="1" stop-color="#FFF" stop-opacity=".05"/></linearGradient>
  <radialGradient id="vignette" r=".75"><stop offset=".5" stop-color="#0B1714" stop-opacity="0"/><stop offset="1" stop-color="#0B1714" stop-opacity=".5"/></radialGradient>
  <filter id="soft"><feGaussianBlur stdDeviation="3"/></filter>
</defs>`;

const PUDDLE = drawFloorPatch(
  [1.2, 1.1],
  [0.9, 0.45],
  'fill="#9FD3E6" opacity=".5"',
);

const SCENES = {
  before_cleaning: {dirt: 1, layers: [drawWater(0.55, '#6F9C94')]},
  draining: {dirt: 1, layers: [drawWater(0.1, '#9A8552'), PUMP]},
  sediment_removal: {dirt: 0.85, layers: [SQUEEGEE, WORKER, BUCKET]},
  interior_washing: {dirt: 0.45, layers: [drawSpray(12, '#FFF'), WORKER]},
  first_disinfection: {dirt: 0, layers: [drawSpray(28, '#F3EE9C'), WORKER]},
  rewash: {dirt: 0, layers: [PUDDLE, drawSpray(-8, '#BFE6F7'), WORKER]},
  finishing_disinfection: {
    dirt: 0,
    layers: [drawSpray(-28, '#E4F2AE'), WORKER],
  },
  final_wash: {dirt: 0, layers: [PUDDLE, drawSpray(-48, '#BFE6F7'), WORKER]},
  refill: {dirt: 0, layers: [drawWater(0.55, '#43AEDB'), INFLOW]},
  after_cleaning: {dirt: 0, layers: []},
  accessory_inspection: {dirt: 0, layers: [], viewBox: '165 50 320 240'},
  defect: {dirt: 0.25, layers: [CRACK], viewBox: '257 135 280 210'},
};

/** An SVG of a panel tank's interior. `subject` is a step id or 'defect'. */
export function drawTankPicture(subject) {
  if (!Object.hasOwn(SCENES, subject)) {
    throw new Error(
      `subject is ${subject}; expected one of ${Object.keys(SCENES).join(', ')}`,
    );
  }
  const {dirt, layers, viewBox = '0 0 800 600'} = SCENES[subject];
  const [x, y, width, height] = viewBox.split(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="${viewBox}">
    ${DEFINITIONS}${drawTank()}
    ${dirt > 0 ? drawWallStains(dirt) + drawSediment(dirt) : ''}
    ${subject === 'defect' ? '' : drawLadder() + BALL_TAP}${layers.join('')}
    <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="url(#vignette)"/>
  </svg>`;
}
