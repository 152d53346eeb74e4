import fc from 'fast-check';
import {
  evaluateChlorine,
  isPassBelowNationalStandard,
} from '../../src/domain/chlorine';

describe.each([
  ['free', false, 0.1],
  ['free', true, 0.2],
  ['combined', false, 0.4],
  ['combined', true, 1.5],
])(
  '%s chlorine with contaminationRisk %p',
  (chlorineType, contaminationRisk, threshold) => {
    const evaluateValue = chlorineMgL =>
      evaluateChlorine({chlorineType, chlorineMgL, contaminationRisk});

    test(`passes at exactly ${threshold}`, () => {
      expect(evaluateValue(threshold)).toBe('pass');
    });

    test('fails at a value that would round to the threshold', () => {
      expect(evaluateValue(threshold - 0.005)).toBe('fail');
    });

    test('fails at 0', () => {
      expect(evaluateValue(0)).toBe('fail');
    });

    test.each([null, undefined, NaN])('is not measured at %p', value => {
      expect(evaluateValue(value)).toBe('not_measured');
    });
  },
);

test('a value without a type has no verdict', () => {
  expect(evaluateChlorine({chlorineType: null, chlorineMgL: 2})).toBe(
    'not_measured',
  );
});

test('the risk flag never turns a fail into a pass', () => {
  const readings = fc.record({
    chlorineType: fc.constantFrom('free', 'combined'),
    chlorineMgL: fc.double({min: 0, max: 2, noNaN: true}),
  });
  fc.assert(
    fc.property(
      readings,
      reading =>
        evaluateChlorine(reading) === 'pass' ||
        evaluateChlorine({...reading, contaminationRisk: true}) === 'fail',
    ),
    {seed: 1},
  );
});

test.each([
  ['free', 0.15, true],
  ['free', 0.2, false],
  ['free', 0.05, false],
  ['combined', 1.4, true],
  ['combined', 1.5, false],
])(
  '%s %p needs the national standard note: %p',
  (chlorineType, chlorineMgL, expected) => {
    expect(isPassBelowNationalStandard({chlorineType, chlorineMgL})).toBe(
      expected,
    );
  },
);
