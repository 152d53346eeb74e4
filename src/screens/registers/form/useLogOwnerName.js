import {skipToken} from '@reduxjs/toolkit/query';
import {useGetRecordQuery} from '../../../store/registersApi';

/** The record that owns each type of log entry. */
export const LOG_OWNERS = {
  training: {type: 'worker', fieldName: 'workerId'},
  inspection: {type: 'equipment', fieldName: 'equipmentId'},
};

/** Returns the name of the worker or equipment that `entry` belongs to, if `type` is a log. */
export function useLogOwnerName(type, entry) {
  const owner = LOG_OWNERS[type];
  const {data} = useGetRecordQuery(
    owner ? {type: owner.type, id: entry[owner.fieldName]} : skipToken,
  );
  return data?.name;
}
