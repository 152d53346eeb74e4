/** Stops a task between its steps. React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new Error('The task was cancelled through its AbortSignal.');
  }
}
