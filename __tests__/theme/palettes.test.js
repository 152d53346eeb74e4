import {PALETTES} from '../../src/theme/palettes';

const TEXT_TOKENS = ['text', 'textMuted', 'accent', 'warning', 'danger'];
const SURFACE_TOKENS = [
  'background',
  'surface',
  'surfacePressed',
  'accentSurface',
  'warningSurface',
  'dangerSurface',
];
const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap(text =>
    SURFACE_TOKENS.map(surface => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onDangerFill', 'dangerFill'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s theme', (name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (text, surface) => {
    expect(
      calculateContrast(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])(
    'a control border on %s reaches 3:1',
    surface => {
      expect(
        calculateContrast(colors.border, colors[surface]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
