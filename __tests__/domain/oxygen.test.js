import {isLowOxygen, isUnfinishedOxygenText} from '../../src/domain/oxygen';

test.each([
  [0, true],
  [17.99, true],
  [18, false],
])('%p percent is low: %p', (oxygenPct, expected) => {
  expect(isLowOxygen(oxygenPct)).toBe(expected);
});

test.each(['', '2', '20', '20.', '２０．'])('%p is unfinished', text => {
  expect(isUnfinishedOxygenText(text)).toBe(true);
});

test.each(['20.9', '１７．４', '209', 'abc'])('%p is finished', text => {
  expect(isUnfinishedOxygenText(text)).toBe(false);
});
