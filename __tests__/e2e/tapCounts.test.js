import {countTaps} from '../../dev/flows/countTaps';
import {
  JOB_OPTIONS,
  MAX_JOB_TAP_COUNT,
  MAX_VISIT_TAP_COUNT,
  VISIT_OPTIONS,
  performJobFlow,
  performVisitFlow,
} from '../../dev/flows/dueTankFlows';
import {readReportLines} from './reportText';
import {setUpPreview} from './setUpPreview';

// One press for each safety item, photo and disinfection value.
const MIN_TAPS_PER_TANK = 9 + 11 + 4;

const createPointRow = (label, value) =>
  [label, value, value, value].join(' | ');

const JOB_LINES = [
  'Supervisor | Suzuki (certificate 0000) | Workers | Sato, Tanaka',
  'First disinfection | Sodium hypochlorite 12% · Lot 2611 | 100 mg/L | 30 min',
  'Finishing disinfection | Sodium hypochlorite 12% · Lot 2611 | 50 mg/L | 30 min',
  createPointRow('Residual chlorine', 'Free 0.4 mg/L'),
  createPointRow('Result (limit)', 'Pass (≥ 0.1 mg/L)'),
  createPointRow('Colour', '1'),
  createPointRow('Turbidity', '0.1'),
  createPointRow('Odour', 'Normal'),
  createPointRow('Taste', 'Normal'),
];

const session = setUpPreview();

describe.each([
  {
    name: 'a job from a due tank',
    options: JOB_OPTIONS,
    performFlow: performJobFlow,
    maxTapCount: MAX_JOB_TAP_COUNT,
    title: 'Water Tank Cleaning Report',
    tanks: ['Receiving tank'],
  },
  {
    name: 'a visit of three tanks',
    options: VISIT_OPTIONS,
    performFlow: performVisitFlow,
    maxTapCount: MAX_VISIT_TAP_COUNT,
    title: 'Tank Cleaning Visit Summary',
    tanks: ['Receiving tank', 'Elevated tank East', 'Elevated tank West'],
  },
])('$name', ({options, performFlow, maxTapCount, title, tanks}) => {
  let tapCount;
  let lines;

  const countMatches = pattern => lines.join('\n').match(pattern)?.length;

  beforeAll(async () => {
    await session.installApp(options);
    const flow = await countTaps(session, () => performFlow(session));
    tapCount = flow.tapCount;
    lines = readReportLines(flow.result.path);
  });

  test(`takes at most ${maxTapCount} taps and keystrokes`, () => {
    expect(tapCount).toBeGreaterThan(MIN_TAPS_PER_TANK * tanks.length);
    expect(tapCount).toBeLessThanOrEqual(maxTapCount);
  });

  test(`shares one PDF titled "${title}"`, () => {
    expect(lines.slice(0, 2)).toContainEqual(expect.stringContaining(title));
  });

  test('prints a report for each tank, the receiving tank first', () => {
    const tankRows = lines.filter(line =>
      /^Tank \| .+ \| Specification/.test(line),
    );
    expect(tankRows.map(line => line.split(' | ')[1])).toEqual(tanks);
  });

  test('prints the crew, doses and water readings of each tank', () => {
    expect(lines.filter(line => JOB_LINES.includes(line))).toEqual(
      tanks.flatMap(() => JOB_LINES),
    );
  });

  test('prints nine safety ticks and 20.9% oxygen for each tank', () => {
    expect(countMatches(/☑/g)).toBe(9 * tanks.length);
    expect(countMatches(/Oxygen readings \| 20\.9%/g)).toBe(tanks.length);
  });

  test('prints eleven photos for each tank', () => {
    expect(countMatches(/^Step (\d+) · Photo \1$/gm)).toBe(11 * tanks.length);
  });

  test('raises no page error and no console error', () => {
    expect([...session.pageErrors, ...session.consoleErrors]).toEqual([]);
  });
});
