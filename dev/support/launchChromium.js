import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromiumPath() {
  const searchPaths = process.env.PATH.split(path.delimiter).flatMap(
    directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ||
    [...searchPaths, ...MACOS_PATHS].find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

export async function launchChromium() {
  // Required on first use: loading Playwright would slow down every test file.
  const {chromium} = require('playwright-core');
  return chromium.launch({
    executablePath: findChromiumPath(),
    handleSIGTERM: false,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      // Phones position glyphs without hinting, which changes text widths.
      '--font-render-hinting=none',
    ],
  });
}
