import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createI18n} from '../../src/languages/createI18n';
import {launchChromium} from '../support/launchChromium';
import {DEFAULT_CONTROLS, SCREEN_HEIGHTS} from './controls';
import {startPreviewServer} from './server/startPreviewServer';
import {waitUntilIdle} from './waitUntilIdle';

const ACTION_TIMEOUT_MS = 20000;
const LAUNCH_TIMEOUT_MS = 90000;

/** A preview on a free port with temporary data, and a Chromium page that `installApp` loads it in. */
export async function startPreviewSession({deviceScaleFactor = 1} = {}) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tankarte-'));
  const browser = await launchChromium();
  const server = await startPreviewServer({port: 0, dataDirectory});
  const {phone} = server;
  const page = await browser.newPage({deviceScaleFactor});
  const pageErrors = [];
  const consoleErrors = [];
  let i18n = null;

  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => pageErrors.push(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });

  async function resizeViewport() {
    const {width} = phone.getControls();
    await page.setViewportSize({width, height: SCREEN_HEIGHTS[width]});
  }

  async function restartApp() {
    i18n = createI18n(phone.getControls().language);
    await resizeViewport();
    const errorCount = pageErrors.length;
    await page.goto(`${server.url}/app.html`, {timeout: LAUNCH_TIMEOUT_MS});
    if (pageErrors.length > errorCount) {
      throw new Error(`The app failed to load: ${pageErrors.at(-1)}`);
    }
    await page.locator('#root > *').first().waitFor({state: 'attached'});
    await waitUntilIdle(page);
  }

  return {
    url: server.url,
    page,
    pageErrors,
    consoleErrors,
    restartApp,
    t: (...args) => i18n.t(...args),
    getAdapters: phone.getAdapters,
    waitUntilIdle: () => waitUntilIdle(page),

    /** Resets the data, the controls and the collected errors, then launches the app. */
    async installApp(options) {
      await page.goto('about:blank');
      await phone.installData({
        ...DEFAULT_CONTROLS,
        data: 'sample',
        ...options,
      });
      pageErrors.length = 0;
      consoleErrors.length = 0;
      await restartApp();
    },

    async setControls(changes) {
      phone.setControls(changes);
      await resizeViewport();
    },

    /** Answers the file chooser that `performAction` opens. */
    async chooseFiles(filePaths, performAction) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        performAction(),
      ]);
      await chooser.setFiles(filePaths);
    },

    /** Resolves `{path, fileName}` of the file that `performAction` shares or saves. */
    async captureDownload(performAction) {
      const [download] = await Promise.all([
        page.waitForEvent('download', {timeout: LAUNCH_TIMEOUT_MS}),
        performAction(),
      ]);
      const fileName = download.suggestedFilename();
      const directory = fs.mkdtempSync(path.join(dataDirectory, 'download-'));
      const filePath = path.join(directory, fileName);
      await download.saveAs(filePath);
      return {path: filePath, fileName};
    },

    async close() {
      await browser.close();
      await server.close();
      fs.rmSync(dataDirectory, {recursive: true, force: true});
    },
  };
}
