import {useEffect, useEffectEvent, useId} from 'react';
import {useCreateRecordMutation} from '../store/registersApi';
import {useLimitGuard} from './useLimitGuard';
import {usePushScreen} from './usePushScreen';

/**
 * Returns `addRecord(type, defaults)`, which opens the record form, or the
 * Paywall at a free limit. `onCreated(id, fields)` runs when that form saves.
 */
export function useAddRecord(onCreated) {
  const pushScreen = usePushScreen();
  const ensureRoom = useLimitGuard();
  // The form saves under the same fixedCacheKey, which shares its result.
  const requestKey = useId();
  const [, {data: created, reset}] = useCreateRecordMutation({
    fixedCacheKey: requestKey,
  });

  const reportCreatedRecord = useEffectEvent(() => {
    reset();
    onCreated?.(created.id, created.fields);
  });
  useEffect(() => {
    if (created) {
      reportCreatedRecord();
    }
  }, [created]);

  return async function addRecord(type, defaults) {
    const next = {name: 'RecordForm', params: {type, defaults, requestKey}};
    if (await ensureRoom(type, next)) {
      pushScreen(next.name, next.params);
    }
  };
}
