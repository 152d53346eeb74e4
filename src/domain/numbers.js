const FULL_WIDTH_CHARACTERS = /[０-９．，－]/g;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;

/**
 * Returns the number in `text`, `null` for blank text, and `NaN` for text that
 * is invalid or ambiguous ("1,000" is either 1 or 1000).
 */
export function parseDecimal(text) {
  const asciiText = (text ?? '')
    .replace(FULL_WIDTH_CHARACTERS, character => character.normalize('NFKC'))
    .replace('。', '.')
    .trim();
  if (asciiText === '') {
    return null;
  }
  if (!DECIMAL_PATTERN.test(asciiText) || THOUSANDS_PATTERN.test(asciiText)) {
    return NaN;
  }
  return Number(asciiText.replace(',', '.'));
}

/** Formats `value` without rounding. `null` becomes an empty string. */
export function formatDecimal(value) {
  return String(value ?? '');
}
