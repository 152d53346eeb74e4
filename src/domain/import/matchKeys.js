/** Names match when they differ only in letter case, character width and spacing. */
export function toMatchKey(text) {
  return (text ?? '').normalize('NFKC').toLowerCase().replace(/\s/g, '');
}
