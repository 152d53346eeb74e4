import fc from 'fast-check';
import {wrapParagraphs, wrapText} from '../../src/report/layout/text';

const wrapToTexts = (text, maxWidth) =>
  wrapParagraphs(text, 'body', maxWidth).map(line => line.text);

test('English breaks between words', () => {
  expect(wrapToTexts('Vent screen torn', 80)).toEqual(['Vent screen', 'torn']);
});

test('Japanese breaks between characters', () => {
  expect(wrapToTexts('通気管の防虫網', 48)).toEqual(['通気管の', '防虫網']);
});

test('a Japanese line never starts with a closing mark', () => {
  expect(wrapToTexts('亀裂なし。良好', 48)).toEqual(['亀裂な', 'し。良好']);
});

test('a word wider than the line is split', () => {
  expect(wrapToTexts('WWWWWW', 40)).toEqual(['WWW', 'WWW']);
});

test('notes keep their line breaks and empty lines', () => {
  expect(wrapToTexts('a\r\n\nb', 100)).toEqual(['a', '', 'b']);
});

test('a name joins its line breaks', () => {
  expect(wrapText('a\nb', 'body', 100)).toMatchObject([{text: 'a b'}]);
});

test('wrapping loses no visible character', () => {
  const removeSpaces = text => text.replace(/\s/g, '');
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', maxLength: 200}),
      fc.integer({min: 20, max: 600}),
      (text, maxWidth) =>
        removeSpaces(wrapToTexts(text, maxWidth).join('')) ===
        removeSpaces(text),
    ),
    {seed: 1},
  );
});
