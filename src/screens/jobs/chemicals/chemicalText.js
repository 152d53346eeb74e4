export function describeChemical(
  {chemicalName, chemicalLot},
  {t, joinDetails},
) {
  return joinDetails(
    chemicalName,
    chemicalLot && t('common.lot', {lot: chemicalLot}),
  );
}

/** Returns "100 mg/L for 30 min", with a dash for a blank. */
export function describeDose({concentrationMgL, standingMin}, {t}) {
  return t('jobs.chemicals.dose', {
    concentration: concentrationMgL ?? '–',
    minutes: standingMin ?? '–',
  });
}
