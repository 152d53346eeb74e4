import {useEffect, useState} from 'react';
import {useAdapters} from './AppContext';

/** Returns the current time as a `Date`, updated each second. */
export function useNow() {
  const {clock} = useAdapters();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const interval = setInterval(() => setNow(clock.getNow()), 1000);
    return () => clearInterval(interval);
  }, [clock]);
  return now;
}
