// The report breaks its own lines. No script runs while it prints and iOS has no
// page counters, so only this tells how many pages a text takes.
import {buildHtml} from '../markup';
import font from './font.json';
import {TEXT_STYLES, WORD_SPACING_EM} from './metrics';

const WIDTHS_EM = {
  regular: indexWidths(font.regular),
  bold: indexWidths(font.bold),
};
// Other characters come from the phone's fonts. Japanese ones are 1 em wide at
// most, and the second width also covers emoji.
const JAPANESE_CHARACTER = /[\u3000-\uffef]/;
const JAPANESE_WIDTH_EM = 1;
const FALLBACK_WIDTH_EM = 1.3;

// A word or one Japanese character, with the marks that must stay beside it.
const UNBREAKABLE_RUN =
  /[「『（［【]*(?:[^ \u3000-\uffef]+|.)[、。，．・：；？！ー」』）］】ぁぃぅぇぉっゃゅょァィゥェォッャュョ]* ?/g;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

function indexWidths({characters, widthsEm}) {
  return new Map(
    Array.from(characters, (character, index) => [
      character,
      widthsEm[index] + (/\s/.test(character) ? WORD_SPACING_EM : 0),
    ]),
  );
}

function measureText(text, style) {
  const {size, weight} = TEXT_STYLES[style];
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      WIDTHS_EM[weight].get(character) ??
      (JAPANESE_CHARACTER.test(character)
        ? JAPANESE_WIDTH_EM
        : FALLBACK_WIDTH_EM);
  }
  return widthEm * size;
}

function breakParagraph(paragraph, style, maxWidth) {
  const runs = (paragraph.match(UNBREAKABLE_RUN) ?? []).flatMap(run =>
    measureText(run.trimEnd(), style) > maxWidth ? Array.from(run) : [run],
  );
  const texts = [''];
  let lineWidth = 0;
  for (const run of runs) {
    if (lineWidth + measureText(run.trimEnd(), style) > maxWidth) {
      texts.push('');
      lineWidth = 0;
    }
    texts[texts.length - 1] += run;
    lineWidth += measureText(run, style);
  }
  return texts.map(text => text.trimEnd());
}

/**
 * Breaks `text` into lines (`{text, style, height}`) of at most `maxWidth`, and
 * keeps its own line breaks. `style` is a key of `TEXT_STYLES`. A blank has no lines.
 */
export function wrapParagraphs(text, style, maxWidth) {
  if (!text) {
    return [];
  }
  return text
    .replace(/\t/g, ' ')
    .split(LINE_BREAK)
    .flatMap(paragraph => breakParagraph(paragraph, style, maxWidth))
    .map(line => ({text: line, style, height: TEXT_STYLES[style].lineHeight}));
}

/** Like `wrapParagraphs`, but joins the lines of a name, which bounds its height. */
export function wrapText(text, style, maxWidth) {
  return wrapParagraphs(text?.split(LINE_BREAK).join(' '), style, maxWidth);
}

export function renderLines(lines) {
  return lines.map(
    ({text, style}) => buildHtml`<p class="${style}">${text}</p>`,
  );
}
