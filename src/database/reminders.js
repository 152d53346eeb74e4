import {DIGEST_ID_PREFIX} from '../domain/reminderPlan';
import {DEFAULT_OFFSETS} from '../domain/reminderStages';
import {setDeviceState} from './keyValues';
import {deleteRows, insertRows, selectRows} from './rows';

/** Returns the offsets of every deadline type, stored or default. */
export async function selectOffsetsByType(database) {
  const offsetsByType = {...DEFAULT_OFFSETS};
  for (const row of await selectRows(database, 'reminder_settings')) {
    offsetsByType[row.deadlineType] = JSON.parse(row.offsetsDays);
  }
  return offsetsByType;
}

export function upsertOffsets(database, deadlineType, offsets) {
  const row = {deadlineType, offsetsDays: JSON.stringify(offsets)};
  return insertRows(database, 'reminder_settings', [row], {
    shouldReplace: true,
  });
}

// The digests scheduled on this device have a row each, because the stage keys
// of a large firm would exceed Android's row size together.
export async function selectDigests(database) {
  const rows = await database.selectAll(
    'SELECT key, value FROM device_state WHERE key LIKE ?',
    [`${DIGEST_ID_PREFIX}%`],
  );
  return rows.map(({key, value}) => ({id: key, ...JSON.parse(value)}));
}

export function upsertDigest(database, {id, timestamp, lastDate, stageKeys}) {
  return setDeviceState(database, id, {timestamp, lastDate, stageKeys});
}

export function deleteDigest(database, id) {
  return deleteRows(database, 'device_state', {key: id});
}
