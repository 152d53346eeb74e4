import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {PROJECT_DIRECTORY} from '../../scripts/projectFiles';

const COPIED_PATHS = [
  'android/app/build.gradle',
  'android/app/src',
  'ios/Podfile',
  'ios/Tankarte',
  'ios/Tankarte.xcodeproj',
  'package.json',
  'patches',
  'src/assets/fonts',
  'src/device',
];

/** Copies the files that the native checks read, so a test can break them. */
export function createProjectCopy() {
  const projectDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'tankarte-project-'),
  );
  const resolvePath = file => path.join(projectDirectory, file);
  for (const file of COPIED_PATHS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, file), resolvePath(file), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    resolvePath('node_modules'),
  );

  return {
    projectDirectory,
    writeFile: (file, text) => fs.writeFileSync(resolvePath(file), text),
    deleteFile: file => fs.rmSync(resolvePath(file)),
    replaceText(file, pattern, replacement) {
      const text = fs.readFileSync(resolvePath(file), 'utf8');
      fs.writeFileSync(resolvePath(file), text.replace(pattern, replacement));
    },
    dispose: () => fs.rmSync(projectDirectory, {recursive: true}),
  };
}
