const {planVersionUpdates} = require('../version/nativeVersions');

function checkVersions({projectDirectory}) {
  return planVersionUpdates(projectDirectory).map(
    ({filePath}) =>
      `${filePath} differs from the version in package.json. Run npm run sync-version.`,
  );
}

module.exports = {checkVersions};
