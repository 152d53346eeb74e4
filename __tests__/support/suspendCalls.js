/** Makes the selected calls of `adapter[methodName]` wait until the returned function is called. */
export function suspendCalls(adapter, methodName, isSelected = () => true) {
  const callMethod = adapter[methodName];
  let resumeCalls;
  const resumption = new Promise(resolve => {
    resumeCalls = resolve;
  });
  adapter[methodName] = (...values) =>
    isSelected(...values)
      ? resumption.then(() => callMethod(...values))
      : callMethod(...values);
  return resumeCalls;
}
