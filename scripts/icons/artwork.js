// A tank on its stand whose hatch is also the clip of a chart. Coordinates use
// the 108-unit grid of an adaptive icon and stay inside its 66-unit safe circle.

const CHARCOAL = '#222222';
const CREAM = '#F3EFE0';
const GREEN = '#25C088';
const WHITE = '#FFFFFF';
const BACKGROUND_COLOR = CHARCOAL;

const BODY =
  'M41,33h26a7,7 0 0 1 7,7v28a7,7 0 0 1 -7,7h-26a7,7 0 0 1 -7,-7v-28a7,7 0 0 1 7,-7z';
const HATCH =
  'M47.5,29h13a3,3 0 0 1 3,3v2a2,2 0 0 1 -2,2h-15a2,2 0 0 1 -2,-2v-2a3,3 0 0 1 3,-3z';
const STAND = 'M44,75v4.5M64,75v4.5M39,79.5h30';
const WATER =
  'M37,55.5c5.5,-3.6 11.5,-3 17,-0.6s11.5,3 17,-0.6V68a4,4 0 0 1 -4,4h-26a4,4 0 0 1 -4,-4z';
const WATERLINE = 'M34,54c6.5,-3.6 13.5,-3 20,-0.6s13.5,3 20,-0.6';
const CHART_LINES = 'M42,42h24M42,47h14';
const MONOCHROME_CHART_LINE = 'M43,44h22';
const CHECK_MARK = 'M48,64l4.2,4l7.8,-7.4';

const COLOR_LAYERS = [
  {path: STAND, stroke: CREAM, strokeWidth: 3},
  {path: BODY, fill: CREAM},
  {path: HATCH, fill: CHARCOAL, stroke: CHARCOAL, strokeWidth: 3},
  {path: HATCH, fill: GREEN},
  {path: CHART_LINES, stroke: CHARCOAL, strokeWidth: 2.4},
  {path: WATER, fill: GREEN},
  {path: CHECK_MARK, stroke: CHARCOAL, strokeWidth: 3.2},
];

// Android tints these by their alpha channel.
const MONOCHROME_LAYERS = [
  {path: HATCH, fill: WHITE},
  ...[STAND, BODY, MONOCHROME_CHART_LINE, WATERLINE, CHECK_MARK].map(path => ({
    path,
    stroke: WHITE,
    strokeWidth: 3.6,
  })),
];

module.exports = {BACKGROUND_COLOR, COLOR_LAYERS, MONOCHROME_LAYERS};
