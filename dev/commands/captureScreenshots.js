import path from 'node:path';
import {parseArgs} from 'node:util';
import {startPreviewSession} from '../preview/startPreviewSession';
import {captureScene} from '../screenshots/captureScene';
import {loadModules} from '../support/loadModules';
import {runCommand} from '../support/runCommand';

const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--only NAME_PATTERN] [--language en|ja] [--theme dark|light] [--width 390|320] [--scale N]';

function selectValues(name, selection, allValues) {
  if (selection === undefined) {
    return allValues;
  }
  const values = allValues.filter(value => String(value) === selection);
  if (values.length === 0) {
    throw new Error(`--${name} is ${selection}; expected one of ${allValues}`);
  }
  return values;
}

function parseCommandLine() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      only: {type: 'string', default: ''},
      language: {type: 'string'},
      theme: {type: 'string'},
      width: {type: 'string'},
      scale: {type: 'string', default: '1'},
    },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const themes = selectValues('theme', values.theme, ['dark', 'light']);
  return {
    outputDirectory: path.resolve(positionals[0]),
    namePattern: new RegExp(values.only, 'i'),
    deviceScaleFactor: Number(values.scale),
    languages: selectValues('language', values.language, ['en', 'ja']),
    displays: selectValues('width', values.width, [390, 320]).flatMap(width =>
      themes.map(theme => ({theme, width})),
    ),
  };
}

async function captureAndReport(session, capture) {
  const baseName = `${capture.scene.name}.${capture.language}`;
  try {
    await captureScene(session, capture);
    console.log(`captured ${baseName}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`FAILED ${baseName}: ${error.message}`);
    await session.page.screenshot({
      path: path.join(capture.outputDirectory, `${baseName}.failed.png`),
    });
  }
  for (const text of new Set(session.consoleErrors)) {
    console.error(`  console.error: ${text.slice(0, 400)}`);
  }
}

async function captureScreenshots() {
  const {outputDirectory, namePattern, languages, displays, deviceScaleFactor} =
    parseCommandLine();
  const scenes = loadModules(path.join(__dirname, '../screenshots/scenes'))
    .flatMap(sceneModule => sceneModule.scenes)
    .filter(({name}) => namePattern.test(name));
  if (scenes.length === 0) {
    throw new Error(`No scene name matches ${namePattern}`);
  }

  const session = await startPreviewSession({deviceScaleFactor});
  try {
    for (const scene of scenes) {
      for (const language of languages) {
        const capture = {scene, language, displays, outputDirectory};
        await captureAndReport(session, capture);
      }
    }
  } finally {
    await session.close();
  }
}

runCommand(captureScreenshots);
