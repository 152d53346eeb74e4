const fs = require('node:fs');
const path = require('node:path');
const {parse} = require('@bacons/xcode/json');

const {
  PROJECT_FILES,
  listFiles,
  readJson,
  readText,
} = require('../projectFiles');
const {compareLists} = require('./compareLists');

const SOURCE_PATTERN = /\.(swift|m|mm)$/;
const RESOURCE_PATTERN = /\.(storyboard|strings|xcassets|xcprivacy)$/;

/** Returns the paths, relative to ios/, that one build phase holds. */
function listPhaseFiles(objects, phaseType) {
  const phase = Object.values(objects).find(({isa}) => isa === phaseType);
  return phase.files
    .map(buildFileId => objects[objects[buildFileId].fileRef])
    .flatMap(
      reference => reference.children?.map(id => objects[id]) ?? [reference],
    )
    .map(reference => reference.path);
}

function checkAssetCatalog(sourceDirectory) {
  return listFiles(sourceDirectory, /Contents\.json$/).flatMap(contentsFile => {
    const {images = []} = readJson(sourceDirectory, contentsFile);
    return images
      .map(({filename}) =>
        path.join(path.dirname(contentsFile), filename ?? '(unassigned)'),
      )
      .filter(
        imageFile => !fs.existsSync(path.join(sourceDirectory, imageFile)),
      )
      .map(imageFile => `The image ${imageFile} does not exist.`);
  });
}

function checkXcodeProject({projectDirectory}) {
  const {objects} = parse(
    readText(projectDirectory, PROJECT_FILES.xcodeProject),
  );
  const listProjectFiles = (directory, pattern) =>
    listFiles(path.join(projectDirectory, directory), pattern).map(file =>
      path.relative('ios', path.join(directory, file)),
    );
  return [
    ...compareLists(
      'Xcode sources',
      listPhaseFiles(objects, 'PBXSourcesBuildPhase'),
      listProjectFiles(PROJECT_FILES.iosSources, SOURCE_PATTERN),
    ),
    ...compareLists(
      'Xcode resources',
      listPhaseFiles(objects, 'PBXResourcesBuildPhase'),
      [
        ...listProjectFiles(PROJECT_FILES.iosSources, RESOURCE_PATTERN),
        ...listProjectFiles(PROJECT_FILES.fonts, /\.ttf$/),
      ],
    ),
    ...checkAssetCatalog(path.join(projectDirectory, PROJECT_FILES.iosSources)),
  ];
}

module.exports = {checkXcodeProject};
