import {
  calculateStockMl,
  countElapsedSeconds,
  isBelowStandard,
  isLotExpired,
} from '../../src/domain/disinfection';

test.each([
  ['first_disinfection', 100, 30, false],
  ['first_disinfection', 99.9, 30, true],
  ['first_disinfection', 100, 29, true],
  ['first_disinfection', 0, null, true],
  ['first_disinfection', null, null, false],
  ['finishing_disinfection', 50, 30, false],
  ['finishing_disinfection', 49, 30, true],
  ['finishing_disinfection', 50, 29, true],
  ['other', 1, 1, false],
])(
  '%s at %p mg/L for %p min is below the standard: %p',
  (stage, concentrationMgL, standingMin, expected) => {
    expect(isBelowStandard({stage, concentrationMgL, standingMin})).toBe(
      expected,
    );
  },
);

test.each([
  ['2027-01-09', true],
  ['2027-01-10', false],
  [null, false],
])(
  'a lot with the expiry %p is expired on 2027-01-10: %p',
  (chemicalExpiresOn, expected) => {
    expect(isLotExpired({chemicalExpiresOn}, '2027-01-10')).toBe(expected);
  },
);

test('60 litres at 100 mg/L take 50 mL of 12% stock', () => {
  expect(calculateStockMl({targetMgL: 100, volumeL: 60, stockPct: 12})).toBe(
    50,
  );
});

test('a clock set back never gives a negative elapsed time', () => {
  expect(
    countElapsedSeconds(
      '2027-01-10T10:00:00+09:00',
      new Date('2027-01-10T09:00:00+09:00'),
    ),
  ).toBe(0);
});
