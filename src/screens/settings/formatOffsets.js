/** Returns text such as "60, 30, 7 days before" for `offsets` in descending order. */
export function formatOffsets(offsets, {t, joinList, joinDetails}) {
  if (offsets.length === 0) {
    return t('reminderSettings.off');
  }
  const dayCounts = offsets.filter(offset => offset > 0);
  return joinDetails(
    dayCounts.length > 0 &&
      t('reminderSettings.daysBefore', {
        days: joinList(dayCounts),
        count: dayCounts[0],
      }),
    offsets.includes(0) && t('reminderSettings.onDueDate'),
  );
}
