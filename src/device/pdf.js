import {moveFile} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import {createCachePath} from './filePaths';

// Sizes are in points. Only iOS reads the padding and the colour options;
// Android takes its margins from the @page rule. The padding must equal
// PAGE_MARGIN_PT in src/report/layout/metrics.js.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  padding: 34,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

// iOS never settles the call when its web content process is terminated.
const TIMEOUT_MS = 120000;

function generateWithTimeout(html) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF timed out after ${TIMEOUT_MS} ms.`)),
      TIMEOUT_MS,
    );
    generatePDF({html, ...PAGE_OPTIONS})
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createPdfAdapter() {
  let isRunning = false;

  return {
    async createPdf(html) {
      // On iOS a second call would replace the first call's promise.
      if (isRunning) {
        throw new Error('createPdf was called while another call is running.');
      }
      isRunning = true;
      try {
        const {filePath} = await generateWithTimeout(html);
        // iOS writes to the temporary directory, outside the cache directory.
        const path = createCachePath('document.pdf');
        await moveFile(filePath, path);
        return path;
      } finally {
        isRunning = false;
      }
    },
  };
}
