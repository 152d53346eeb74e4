const {execFile} = require('node:child_process');
const path = require('node:path');
const {promisify} = require('node:util');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves stdout. A non-zero exit rejects, with stderr in the message. */
async function runCommand(command, commandArguments, workingDirectory) {
  const {stdout} = await promisify(execFile)(command, commandArguments, {
    cwd: workingDirectory,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

/** `script` is a path inside the react-native package. */
function runReactNativeScript(projectDirectory, script, scriptArguments) {
  const scriptPath = path.join(
    projectDirectory,
    'node_modules/react-native',
    script,
  );
  return runCommand(
    process.execPath,
    [scriptPath, ...scriptArguments],
    projectDirectory,
  );
}

module.exports = {runCommand, runReactNativeScript};
