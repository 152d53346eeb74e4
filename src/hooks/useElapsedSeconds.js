import {countElapsedSeconds} from '../domain/disinfection';
import {useNow} from './useNow';

/** Returns the whole seconds since the timestamp `startedAt`, updated each second. */
export function useElapsedSeconds(startedAt) {
  return countElapsedSeconds(startedAt, useNow());
}
