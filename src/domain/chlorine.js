const NORMAL_THRESHOLDS_MG_L = {free: 0.1, combined: 0.4};
// Also the national standard after a cleaning, whatever the risk flag says.
const STRICT_THRESHOLDS_MG_L = {free: 0.2, combined: 1.5};

export function getChlorineThreshold({chlorineType, contaminationRisk}) {
  const thresholds = contaminationRisk
    ? STRICT_THRESHOLDS_MG_L
    : NORMAL_THRESHOLDS_MG_L;
  return thresholds[chlorineType] ?? null;
}

/** Returns `'pass'`, `'fail'`, or `'not_measured'` without a value or a type. */
export function evaluateChlorine({
  chlorineType,
  chlorineMgL,
  contaminationRisk,
}) {
  const threshold = getChlorineThreshold({chlorineType, contaminationRisk});
  if (threshold === null || !Number.isFinite(chlorineMgL)) {
    return 'not_measured';
  }
  return chlorineMgL >= threshold ? 'pass' : 'fail';
}

export function isPassBelowNationalStandard(reading) {
  return (
    evaluateChlorine(reading) === 'pass' &&
    reading.chlorineMgL < STRICT_THRESHOLDS_MG_L[reading.chlorineType]
  );
}
