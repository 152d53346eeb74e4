import fc from 'fast-check';
import {formatDecimal, parseDecimal} from '../../src/domain/numbers';

test.each(['', '   ', '\u3000', null, undefined])('%p is blank', text => {
  expect(parseDecimal(text)).toBeNull();
});

test('0 is a measurement', () => {
  expect(parseDecimal('0')).toBe(0);
});

test.each(['0.15', '０．１５', ' 0.15 ', '.15', '0,15', '0。15', '0,150'])(
  '%p is 0.15',
  text => {
    expect(parseDecimal(text)).toBe(0.15);
  },
);

test.each([
  'abc',
  '1e3',
  '0x10',
  '1.2.3',
  '1,000',
  '1 0',
  '.',
  '-',
  'Infinity',
])('%p is invalid', text => {
  expect(parseDecimal(text)).toBeNaN();
});

test('a value is not rounded for display', () => {
  expect(formatDecimal(0.095)).toBe('0.095');
});

test('a blank is displayed as an empty string', () => {
  expect(formatDecimal(null)).toBe('');
});

test('a displayed value parses to itself', () => {
  fc.assert(
    fc.property(fc.nat(10000000), thousandths => {
      const value = thousandths / 1000;
      return parseDecimal(formatDecimal(value)) === value;
    }),
    {seed: 1},
  );
});
