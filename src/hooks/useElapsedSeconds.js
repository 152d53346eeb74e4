import {useEffect, useState} from 'react';
import {countElapsedSeconds} from '../domain/disinfection';
import {useAdapters} from './AppContext';

/** Returns the whole seconds since the timestamp `startedAt`, updated each second. */
export function useElapsedSeconds(startedAt) {
  const {clock} = useAdapters();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const interval = setInterval(() => setNow(clock.getNow()), 1000);
    return () => clearInterval(interval);
  }, [clock]);
  return countElapsedSeconds(startedAt, now);
}
