import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useId} from 'react';
import {useCreateRecordMutation} from '../store/registersApi';
import {useLimitGuard} from './useLimitGuard';

/**
 * Returns `addRecord(type, defaults)`, which opens the record form, or the
 * Paywall at a free limit. `onCreated(id)` runs when that form saves.
 */
export function useAddRecord(onCreated) {
  const navigation = useNavigation();
  const ensureRoom = useLimitGuard();
  // The form saves under the same fixedCacheKey, which shares its result.
  const requestKey = useId();
  const [, {data: createdId, reset}] = useCreateRecordMutation({
    fixedCacheKey: requestKey,
  });

  const reportCreatedRecord = useEffectEvent(() => {
    reset();
    onCreated?.(createdId);
  });
  useEffect(() => {
    if (createdId) {
      reportCreatedRecord();
    }
  }, [createdId]);

  return async function addRecord(type, defaults) {
    const next = {name: 'RecordForm', params: {type, defaults, requestKey}};
    if (await ensureRoom(type, next)) {
      navigation.push(next.name, next.params);
    }
  };
}
