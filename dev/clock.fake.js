/** A clock that starts at `now` and keeps running. */
export function createFakeClock({now = new Date()}) {
  let offsetMs = now.getTime() - Date.now();

  return {
    getNow: () => new Date(Date.now() + offsetMs),

    setNow(date) {
      offsetMs = date.getTime() - Date.now();
    },
  };
}
