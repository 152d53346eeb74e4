import {useText} from '../../languages/useText';

/** Returns `formatFailure(error)`, which also names the amounts of a full disk. */
export function useFailureText() {
  const {t, formatByteCount, formatError} = useText();
  return function formatFailure(error) {
    return error.code === 'storage_full'
      ? t('backup.noSpace', {
          required: formatByteCount(error.details.requiredByteCount),
          free: formatByteCount(error.details.freeByteCount),
        })
      : formatError(error);
  };
}
