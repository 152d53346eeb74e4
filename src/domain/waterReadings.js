/** The values that a user records at a sampling point, in display order. */
export const WATER_FIELDS = [
  'chlorineMgL',
  'colour',
  'turbidity',
  'odour',
  'taste',
];

export function listBlankWaterFields(reading) {
  return WATER_FIELDS.filter(field => reading[field] === null);
}

export function isReadingBlank(reading) {
  return listBlankWaterFields(reading).length === WATER_FIELDS.length;
}

export function isReadingFinished(reading) {
  return reading.isNotApplicable || listBlankWaterFields(reading).length === 0;
}

export function listAbnormalFields(reading) {
  return WATER_FIELDS.filter(field => reading[field] === 'abnormal');
}

/** Returns the first unfinished point after `previousPoint`, wrapping around, or null. */
export function findNextPoint(readings, previousPoint = null) {
  const index = readings.findIndex(({point}) => point === previousPoint);
  const candidates = [
    ...readings.slice(index + 1),
    ...readings.slice(0, Math.max(index, 0)),
  ];
  return candidates.find(reading => !isReadingFinished(reading))?.point ?? null;
}

/** Returns the values of `source` that another job can reuse, without its blanks. */
export function getReusableValues(source) {
  return Object.fromEntries(
    ['chlorineType', ...WATER_FIELDS]
      .map(field => [field, source[field]])
      .filter(([, value]) => value !== null),
  );
}
