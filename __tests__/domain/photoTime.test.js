import {parseExifTime, parsePickerTime} from '../../src/domain/photoTime';

test.each([
  ['2027:01:10 00:30:00', '+09:00', '2027-01-10T00:30:00+09:00'],
  ['2027:01:10 23:59:59', '-05:00', '2027-01-10T23:59:59-05:00'],
  ['2027:01:10 09:30:00', undefined, '2027-01-10T09:30:00'],
  ['2027:01:10 09:30:00', '   :  ', '2027-01-10T09:30:00'],
  ['0000:00:00 00:00:00', undefined, null],
  ['2027:02:30 09:30:00', undefined, null],
  ['2027:01:10 25:00:00', undefined, null],
  ['    :  :     :  :  ', undefined, null],
  [undefined, undefined, null],
])('the EXIF time %p with offset %p gives %p', (dateTime, offset, expected) => {
  expect(parseExifTime(dateTime, offset)).toBe(expected);
});

test.each([
  ['2027-01-10T00:30:00.000+0900', '2027-01-10T00:30:00+09:00'],
  ['2027-01-10T00:30:00+09:00', '2027-01-10T00:30:00+09:00'],
  ['yesterday', null],
  [null, null],
])('the picker time %p gives %p', (text, expected) => {
  expect(parsePickerTime(text)).toBe(expected);
});

test('a picker time in UTC keeps its instant', () => {
  const text = '2027-01-09T15:30:00.000Z';

  expect(Date.parse(parsePickerTime(text))).toBe(Date.parse(text));
});
