/** Returns a version 4 UUID. Ids are no secrets, and Hermes has no `crypto`. */
export function createUuid() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const digit = Math.floor(Math.random() * 16);
    return (symbol === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
