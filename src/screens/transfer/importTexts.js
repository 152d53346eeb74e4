const MAX_SHOWN_LENGTH = 60;

/** Returns a cell's text on one line and at a length that fits a row. */
export function shortenText(text) {
  const characters = Array.from(text.slice(0, 2 * MAX_SHOWN_LENGTH + 2));
  const ellipsis = characters.length > MAX_SHOWN_LENGTH ? '…' : '';
  return (
    characters.slice(0, MAX_SHOWN_LENGTH).join('').replace(/\s+/g, ' ') +
    ellipsis
  );
}
