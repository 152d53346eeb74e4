import {useEffect} from 'react';
import {useServices} from './AppContext';

/** Starts the cleanup once the first screen shows, so launch never waits for it. */
export function useFileCleanup() {
  const {cleanup} = useServices();
  useEffect(() => {
    cleanup.deleteUnusedFiles();
  }, [cleanup]);
}
