import {useEffect, useState} from 'react';
import {parseDate, shiftDays, toDate} from '../domain/dates';
import {useAdapters} from './AppContext';
import {useAppStateChange} from './useAppStateChange';

/** Returns today's date, which changes at midnight and on a return to the foreground. */
export function useToday() {
  const {clock} = useAdapters();
  const [now, setNow] = useState(clock.getNow);

  useAppStateChange(() => setNow(clock.getNow()));
  useEffect(() => {
    const midnight = parseDate(shiftDays(toDate(now), 1));
    const timer = setTimeout(
      () => setNow(clock.getNow()),
      midnight - clock.getNow(),
    );
    return () => clearTimeout(timer);
  }, [clock, now]);

  return toDate(now);
}
