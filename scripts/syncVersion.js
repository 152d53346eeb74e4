// Copies the version in package.json into both native projects.

const fs = require('node:fs');

const {PROJECT_DIRECTORY} = require('./projectFiles');
const {planVersionUpdates} = require('./version/nativeVersions');

for (const {filePath, text} of planVersionUpdates(PROJECT_DIRECTORY)) {
  fs.writeFileSync(filePath, text);
  console.log(`Updated ${filePath}`);
}
