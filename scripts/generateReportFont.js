// Writes the font that reports embed: a Latin subset of the app's font, and the
// advance width of each character, with which the report breaks its lines.

const fs = require('node:fs/promises');
const path = require('node:path');
const fontkit = require('fontkit');
const subsetFont = require('subset-font');

const {PROJECT_DIRECTORY, PROJECT_FILES} = require('./projectFiles');

const OUTPUT_PATH = 'src/report/layout/font.json';
const FONT_FILES = {
  regular: 'PlusJakartaSans-Regular.ttf',
  bold: 'PlusJakartaSans-Bold.ttf',
};
// European and Vietnamese letters, punctuation, and the signs ≤ and ≥.
const SUBSET_PATTERN =
  /[ -~\u00a0-\u017f\u01a0-\u01b0\u1ea0-\u1ef9\u2013-\u2026\u2264\u2265]/;

async function createFontFace(fileName) {
  const bytes = await fs.readFile(
    path.join(PROJECT_DIRECTORY, PROJECT_FILES.fonts, fileName),
  );
  const font = fontkit.create(bytes);
  const characters = font.characterSet
    .map(codePoint => String.fromCodePoint(codePoint))
    .filter(character => SUBSET_PATTERN.test(character));
  const woff2 = await subsetFont(bytes, characters.join(''), {
    targetFormat: 'woff2',
  });
  return {
    characters: characters.join(''),
    widthsEm: characters.map(
      character =>
        font.glyphForCodePoint(character.codePointAt(0)).advanceWidth /
        font.unitsPerEm,
    ),
    woff2Base64: woff2.toString('base64'),
  };
}

async function writeReportFont() {
  const faces = {};
  for (const [weight, fileName] of Object.entries(FONT_FILES)) {
    faces[weight] = await createFontFace(fileName);
  }
  await fs.writeFile(
    path.join(PROJECT_DIRECTORY, OUTPUT_PATH),
    `${JSON.stringify(faces)}\n`,
  );
}

writeReportFont();
