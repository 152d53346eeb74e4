/**
 * Returns `reportProgress(phase, fraction)`, which calls
 * `onProgress({phase, fraction})` with the fraction of the whole task, at most
 * once a percent. `phaseRanges` holds the `[start, end]` of each phase.
 */
export function createProgressReporter(phaseRanges, onProgress) {
  let lastReport = null;
  return function reportProgress(phase, phaseFraction = 0) {
    const [start, end] = phaseRanges[phase];
    const percent = Math.floor(100 * (start + (end - start) * phaseFraction));
    const report = {phase, fraction: percent / 100};
    if (phase !== lastReport?.phase || report.fraction > lastReport.fraction) {
      lastReport = report;
      onProgress?.(report);
    }
  };
}
