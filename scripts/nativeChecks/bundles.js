const path = require('node:path');

const {readJson} = require('../projectFiles');
const {runCommand, runReactNativeScript} = require('./runCommand');

const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__', 'scripts'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** `sources` are the absolute paths in a bundle's source map. */
function findDevelopmentSources(sources, projectDirectory) {
  return sources
    .map(source => path.relative(projectDirectory, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

async function checkBundle(platform, {projectDirectory, outputDirectory}) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  // Release builds with Hermes do not minify either.
  await runReactNativeScript(projectDirectory, 'cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const hermescPath = path.join(
    projectDirectory,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  await runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);

  const {sources} = readJson(sourceMapPath);
  // Without this, a change in the source map's path format would hide dev/.
  if (!sources.includes(path.join(projectDirectory, 'index.js'))) {
    return [
      `The ${platform} source map does not list index.js by its absolute path.`,
    ];
  }
  return findDevelopmentSources(sources, projectDirectory).map(
    source => `The ${platform} bundle contains ${source}.`,
  );
}

module.exports = {checkBundle, findDevelopmentSources};
