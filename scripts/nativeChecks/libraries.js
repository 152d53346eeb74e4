const fs = require('node:fs');
const path = require('node:path');

const {listFiles, readJson} = require('../projectFiles');
const {compareLists} = require('./compareLists');
const {runReactNativeScript} = require('./runCommand');

/** Lists `{name, directory}` for each dependency that ships native code. */
function listNativeLibraries(projectDirectory) {
  const {dependencies} = readJson(projectDirectory, 'package.json');
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .map(name => ({
      name,
      directory: path.join(projectDirectory, 'node_modules', name),
    }))
    .filter(({directory}) =>
      fs
        .readdirSync(directory)
        .some(entry => entry === 'android' || entry.endsWith('.podspec')),
    );
}

async function checkAutolinking({projectDirectory}) {
  const {dependencies} = JSON.parse(
    await runReactNativeScript(projectDirectory, 'cli.js', ['config']),
  );
  const expectedNames = listNativeLibraries(projectDirectory).map(
    ({name}) => name,
  );
  return ['android', 'ios'].flatMap(platform => {
    const linkedNames = Object.keys(dependencies).filter(
      name => dependencies[name].platforms[platform],
    );
    return compareLists(
      `Autolinking on ${platform}`,
      linkedNames,
      expectedNames,
    );
  });
}

async function checkCodegen({projectDirectory, outputDirectory}) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  await runReactNativeScript(
    projectDirectory,
    'scripts/generate-codegen-artifacts.js',
    [
      `--path=${projectDirectory}`,
      `--outputPath=${codegenDirectory}`,
      '--targetPlatform=all',
    ],
  );
  const specNames = listNativeLibraries(projectDirectory)
    .map(
      ({directory}) => readJson(directory, 'package.json').codegenConfig?.name,
    )
    .filter(Boolean);
  const headerPaths = listFiles(codegenDirectory, /\.h$/);

  return ['android', 'ios'].flatMap(platform =>
    specNames
      .filter(specName =>
        headerPaths.every(
          header => !header.includes(platform) || !header.includes(specName),
        ),
      )
      .map(specName => `Codegen wrote no ${platform} header for ${specName}.`),
  );
}

module.exports = {checkAutolinking, checkCodegen, listNativeLibraries};
