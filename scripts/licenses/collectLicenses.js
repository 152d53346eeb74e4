const fs = require('node:fs');
const path = require('node:path');

const {PROJECT_FILES, readJson, readText} = require('../projectFiles');

const LICENSES_FILE = 'src/assets/licenses.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
// Dependencies that run only while the app is installed, built or tested.
const BUILD_TOOL_PATTERN =
  /^(patch-package|@types\/.*|@jest\/.*|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|babel-.*|jest-.*|hermes-compiler|metro-source-map|commander|tinyglobby|yargs)$/;

/** Finds `name` as Node does, from `directory` upward. */
function findPackageDirectory(name, directory) {
  const candidate = path.join(directory, 'node_modules', name);
  if (fs.existsSync(candidate)) {
    return candidate;
  }
  if (directory === path.dirname(directory)) {
    throw new Error(`The package ${name} is not installed. Run npm ci.`);
  }
  return findPackageDirectory(name, path.dirname(directory));
}

function listRuntimePackageDirectories(projectDirectory) {
  const directories = new Set([projectDirectory]);
  // A Set's iterator also visits the entries that are added on the way.
  for (const directory of directories) {
    const {dependencies = {}} = readJson(directory, 'package.json');
    Object.keys(dependencies)
      .filter(name => !BUILD_TOOL_PATTERN.test(name))
      .forEach(name => directories.add(findPackageDirectory(name, directory)));
  }
  return [...directories].slice(1);
}

/** Joins hard-wrapped lines, which would wrap twice on a phone. */
function unwrapParagraphs(text) {
  return text
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\r?\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackage(directory) {
  const {name, version, license} = readJson(directory, 'package.json');
  if (typeof license !== 'string') {
    throw new Error(`${name}@${version} declares no license in package.json.`);
  }
  const text = fs
    .readdirSync(directory, {withFileTypes: true})
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry => readText(directory, entry.name))
    .join('\n\n');
  return {name, version, license, text};
}

/**
 * Returns `{packages, texts}` for the font and every runtime dependency, direct
 * or not. A package's `textIndex` points into `texts`, which holds each text once.
 */
function collectLicenses(projectDirectory) {
  const font = {
    name: 'Plus Jakarta Sans',
    license: 'OFL-1.1',
    text: readText(projectDirectory, PROJECT_FILES.fonts, 'OFL.txt'),
  };
  const entriesByKey = new Map(
    listRuntimePackageDirectories(projectDirectory)
      .map(readPackage)
      .map(entry => [`${entry.name} ${entry.version}`, entry]),
  );
  const entries = [
    font,
    ...[...entriesByKey.keys()].sort().map(key => entriesByKey.get(key)),
  ].map(entry => ({...entry, text: unwrapParagraphs(entry.text)}));
  const texts = [...new Set(entries.map(entry => entry.text))];
  const packages = entries.map(({text, ...fields}) => ({
    ...fields,
    textIndex: texts.indexOf(text),
  }));
  return {packages, texts};
}

module.exports = {LICENSES_FILE, collectLicenses};
