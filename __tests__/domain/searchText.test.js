import {createSearchKey, filterBySearch} from '../../src/domain/searchText';

function isMatch(texts, query) {
  return filterBySearch([texts], query, createSearchKey).length === 1;
}

test.each([
  ['case', 'Sakura Court', 'sakura COURT'],
  ['full-width letters and digits', 'ABC 12', 'ａｂｃ１２'],
  ['katakana against hiragana', 'さくらコート', 'サクラこーと'],
  ['half-width katakana', 'ひかりビル', 'ﾋﾞﾙ'],
  ['variant kanji', '髙橋ビル', '高橋'],
  ['the size of ケ', '霞ヶ関', '霞ケ関'],
  ['the kind of hyphen', '2027-0001', '2027−0001'],
  ['spaces in a name', '青葉　ハイツ', '青葉ハイツ'],
  ['the order of terms', '青葉ハイツ', 'ハイツ　青葉'],
])('a search ignores %s', (difference, text, query) => {
  expect(isMatch([text], query)).toBe(true);
});

test('every term must match', () => {
  expect(isMatch(['Sakura Court'], 'sakura heights')).toBe(false);
});

test('terms may match different fields', () => {
  expect(isMatch(['Sakura Court', null, 'Yokohama'], 'court yoko')).toBe(true);
});

test('one term does not span two fields', () => {
  expect(isMatch(['Sakura', 'Court'], 'sakuracourt')).toBe(false);
});

test.each(['%', '_', '.*'])('%s is not a wildcard', query => {
  expect(isMatch(['Sakura'], query)).toBe(false);
});

test('a blank query matches everything', () => {
  expect(isMatch(['Sakura'], ' 　')).toBe(true);
});
