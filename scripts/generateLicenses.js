// Writes the licences that About shows. Run it after a dependency changes.

const fs = require('node:fs');
const path = require('node:path');

const {LICENSES_FILE, collectLicenses} = require('./licenses/collectLicenses');
const {PROJECT_DIRECTORY} = require('./projectFiles');

const licenses = collectLicenses(PROJECT_DIRECTORY);
fs.writeFileSync(
  path.join(PROJECT_DIRECTORY, LICENSES_FILE),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
console.log(`Wrote ${licenses.packages.length} licences to ${LICENSES_FILE}`);
