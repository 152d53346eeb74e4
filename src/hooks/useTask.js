import {useCallback, useEffect, useRef, useState} from 'react';
import {useServices} from './AppContext';

const IDLE_STATE = {status: 'idle', progress: null, result: null, error: null};

/**
 * Runs long work with progress. `runTask(work)` calls
 * `work(services, {signal, onProgress})` and resolves the final state, whose
 * `status` is `'done'`, `'failed'`, or `'idle'` after a cancel. A new run and an
 * unmount cancel the running work.
 */
export function useTask() {
  const services = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  const resetTask = useCallback(() => setState(IDLE_STATE), []);

  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback(
    async work => {
      cancelTask();
      const controller = new AbortController();
      controllerRef.current = controller;
      const {signal} = controller;
      const publishState = changes => {
        const nextState = {...IDLE_STATE, ...changes};
        if (controllerRef.current === controller) {
          setState(nextState);
        }
        return nextState;
      };
      const onProgress = progress =>
        publishState({status: 'running', progress});

      onProgress(null);
      try {
        return publishState({
          status: 'done',
          result: await work(services, {signal, onProgress}),
        });
      } catch (error) {
        return publishState(signal.aborted ? {} : {status: 'failed', error});
      }
    },
    [cancelTask, services],
  );

  return {...state, runTask, cancelTask, resetTask};
}
