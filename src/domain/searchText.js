const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

// Forms that names and addresses use, and what people type for them.
const VARIANT_FORMS = {髙: '高', 﨑: '崎', ヶ: 'ケ', '‐': '-', '−': '-'};
const VARIANT_PATTERN = new RegExp(
  `[${Object.keys(VARIANT_FORMS).join('')}]`,
  'g',
);

/** Removes the differences in case, character width, kana script, variant forms and spacing. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(VARIANT_PATTERN, character => VARIANT_FORMS[character])
    .replace(KATAKANA_PATTERN, character =>
      String.fromCharCode(
        character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    )
    .replace(/\s/g, '');
}

/** Joins `texts` with a separator that no search term can contain. */
export function createSearchKey(texts) {
  return texts.filter(Boolean).map(normalizeSearchText).join('\n');
}

/** A record matches `query` when its search key contains every returned term. */
export function splitSearchTerms(query) {
  return query.split(/\s+/).filter(Boolean).map(normalizeSearchText);
}

export function filterBySearch(items, query, getSearchKey) {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) {
    return items;
  }
  return items.filter(item => {
    const searchKey = getSearchKey(item);
    return terms.every(term => searchKey.includes(term));
  });
}
