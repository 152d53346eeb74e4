export const STANDARD_STANDING_MIN = 30;

/** The minimum of each disinfection stage. The stage `other` has none. */
export const DISINFECTION_STANDARDS = {
  first_disinfection: {
    concentrationMgL: 100,
    standingMin: STANDARD_STANDING_MIN,
  },
  finishing_disinfection: {
    concentrationMgL: 50,
    standingMin: STANDARD_STANDING_MIN,
  },
};

/** True when a recorded value of the chemical use is too low. A blank is not. */
export function isBelowStandard(use) {
  return Object.entries(DISINFECTION_STANDARDS[use.stage] ?? {}).some(
    ([field, minimum]) => use[field] !== null && use[field] < minimum,
  );
}

/** A lot is usable through its expiry date. */
export function isLotExpired({chemicalExpiresOn}, workDate) {
  return chemicalExpiresOn !== null && chemicalExpiresOn < workDate;
}

export function countElapsedSeconds(timerStartedAt, now) {
  return Math.max(0, Math.floor((now - Date.parse(timerStartedAt)) / 1000));
}

/** Returns the `Date` at which a timer reaches the standard standing time. */
export function getAlarmTime(timerStartedAt) {
  return new Date(Date.parse(timerStartedAt) + STANDARD_STANDING_MIN * 60000);
}

/** Returns the millilitres of stock that give `targetMgL` in `volumeL` litres. */
export function calculateStockMl({targetMgL, volumeL, stockPct}) {
  return (targetMgL * volumeL) / (stockPct * 10);
}
