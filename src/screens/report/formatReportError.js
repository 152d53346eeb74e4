/** The app's usual "Nothing was saved" would read here as if the job were lost. */
export function formatReportError(error, {t, formatError}) {
  return error.code === 'storage_full'
    ? t('report.storageFull')
    : formatError(error);
}
