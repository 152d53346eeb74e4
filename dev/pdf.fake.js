import {launchChromium} from './support/launchChromium';

const TIMEOUT_MS = 60000;
// Chromium rounds this up to 595 by 842 points; Playwright's 'A4' gives 596 by 843.
const A4_SIZE = {width: '793px', height: '1122px'};

export function createFakePdf({storage}) {
  let browserPromise = null;
  let isPrinting = false;

  async function printHtml(html, path) {
    browserPromise ??= launchChromium().catch(error => {
      browserPromise = null;
      throw error;
    });
    const browser = await browserPromise;
    const page = await browser.newPage({javaScriptEnabled: false});
    try {
      await page.route('**/*', route => route.abort());
      await page.setContent(html, {timeout: TIMEOUT_MS});
      await page.pdf({
        path,
        ...A4_SIZE,
        preferCSSPageSize: true,
        printBackground: true,
      });
    } finally {
      await page.close();
    }
  }

  return {
    async createPdf(html) {
      if (isPrinting) {
        throw new Error('Another createPdf call is running');
      }
      isPrinting = true;
      try {
        const path = storage.createCachePath('.pdf');
        await printHtml(html, path);
        storage.allocateSpace(path);
        return path;
      } finally {
        isPrinting = false;
      }
    },

    async dispose() {
      const closingBrowserPromise = browserPromise;
      browserPromise = null;
      await (await closingBrowserPromise)?.close();
    },
  };
}
