import {Mutex} from 'async-mutex';
import {throwIfAborted} from '../cancellation';

/** Runs one archive call at a time, and cancels it when its `signal` aborts. */
export function createArchiveQueue({adapters: {archive}}) {
  const queue = new Mutex();
  const cancelArchive = () => archive.cancel();

  function runCall(signal, callArchive) {
    return queue.runExclusive(async () => {
      throwIfAborted(signal);
      signal?.addEventListener('abort', cancelArchive);
      try {
        await callArchive();
      } finally {
        signal?.removeEventListener('abort', cancelArchive);
      }
      throwIfAborted(signal);
    });
  }

  return {
    createArchive: ({signal, ...options}) =>
      runCall(signal, () => archive.createArchive(options)),
    extractArchive: ({signal, ...options}) =>
      runCall(signal, () => archive.extractArchive(options)),
  };
}
