export const MIN_OXYGEN_PCT = 18;

export function isLowOxygen(oxygenPct) {
  return oxygenPct < MIN_OXYGEN_PCT;
}

/**
 * True while the last of `oxygenReadings` is low. Only a later reading ends
 * this; a reading marked `isMistyped` stays on record and still counts.
 */
export function hasUnresolvedLowOxygen(oxygenReadings) {
  const latestReading = oxygenReadings.at(-1);
  return latestReading !== undefined && isLowOxygen(latestReading.oxygenPct);
}

/**
 * True while `text` may be the start of a meter's one-decimal value. A low
 * reading is permanent, so the "2" of "20.7" must not be recorded on a pause.
 */
export function isUnfinishedOxygenText(text) {
  return /^\d{0,2}[.,。]?$/.test(text.normalize('NFKC').trim());
}
