// Refused by a phone or by Windows, special in a file URI, or invisible.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}\p{Cf}\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
// At four bytes a character, this leaves room for an extension within 255 bytes.
const MAX_CHARACTER_COUNT = 60;

/** Returns `text` as a non-empty file name, to which the caller adds an extension. */
export function toSafeFileName(text) {
  const characters = Array.from(
    text.replace(/\s+/g, ' ').replace(UNSAFE_CHARACTERS, '_'),
  );
  const name = characters
    .slice(0, MAX_CHARACTER_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return name === '' || WINDOWS_DEVICE_NAME.test(name) ? `_${name}` : name;
}
