import fc from 'fast-check';
import {toSafeFileName} from '../../src/domain/fileNames';

test.each([
  ['青葉ハイツ 1号', '青葉ハイツ 1号'],
  ['A/B\\C: "D"?', 'A_B_C_ _D__'],
  ['../records', '_records'],
  ['50% #2', '50_ _2'],
  ['East\nWing. ', 'East Wing'],
  ['a\u202eb\u0000', 'a_b_'],
  ['CON', '_CON'],
  ['..', '_'],
])('%j becomes %j', (text, expected) => {
  expect(toSafeFileName(text)).toBe(expected);
});

test('any name with an extension is one path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 300, size: 'max'}),
      text => {
        const fileName = `${toSafeFileName(text)}.pdf`;
        return (
          Buffer.byteLength(fileName) <= 255 && /^[^./][^/]*$/.test(fileName)
        );
      },
    ),
    {seed: 1},
  );
});
