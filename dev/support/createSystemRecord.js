import fs from 'node:fs';
import path from 'node:path';

/** A JSON value that the operating system keeps across restarts of the app. */
export function createSystemRecord(storage, name, initialValue) {
  const filePath = path.join(storage.systemDirectory, `${name}.json`);
  let value = fs.existsSync(filePath)
    ? JSON.parse(fs.readFileSync(filePath, 'utf8'))
    : initialValue;

  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      fs.writeFileSync(filePath, JSON.stringify(value));
    },
  };
}
