function createHexDigits(digitCount) {
  const value = Math.floor(Math.random() * 16 ** digitCount);
  return value.toString(16).padStart(digitCount, '0');
}

/** Returns a version 4 UUID. Ids are no secrets, and Hermes has no `crypto`. */
export function createUuid() {
  const variantDigit = '89ab'[Math.floor(Math.random() * 4)];
  return [
    createHexDigits(8),
    createHexDigits(4),
    `4${createHexDigits(3)}`,
    `${variantDigit}${createHexDigits(3)}`,
    createHexDigits(12),
  ].join('-');
}
