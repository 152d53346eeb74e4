/** The inspection points offered for each notes field. */
export const INSPECTION_POINTS = {
  insideNotes: [
    'cracks',
    'inner_surface',
    'ball_tap',
    'electrodes',
    'foot_valve',
  ],
  outsideNotes: [
    'manhole',
    'vent_screen',
    'overflow_screen',
    'air_gap',
    'foundation',
    'level_valve',
    'pumps',
  ],
};

export const DEFECT_CONDITIONS = [
  'torn',
  'damaged',
  'corroded',
  'leaking',
  'missing',
  'malfunction',
];

/** Adds `phrase` to `text` as a line of its own, unless `text` has that line. */
export function appendLine(text, phrase) {
  return text.split('\n').includes(phrase)
    ? text
    : [text.trimEnd(), phrase].filter(Boolean).join('\n');
}

/** Adds `phrase` to the last line of `text`, unless that line already ends with it. */
export function appendWord(text, phrase) {
  return text.endsWith(` ${phrase}`)
    ? text
    : [text.trimEnd(), phrase].filter(Boolean).join(' ');
}
