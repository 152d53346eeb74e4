import fs from 'node:fs';
import path from 'node:path';

/** Loads the JavaScript files of `directory` whose names match `namePattern`, in name order. */
export function loadModules(directory, namePattern = /./) {
  return fs
    .readdirSync(directory)
    .filter(name => name.endsWith('.js') && namePattern.test(name))
    .sort()
    .map(name => require(path.join(directory, name)));
}
