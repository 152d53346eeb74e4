import {execFileSync} from 'node:child_process';

/** The PDF's text in its printed layout. A form feed ends each page. */
export function readPdfText(pdfPath) {
  return execFileSync('pdftotext', ['-layout', pdfPath, '-'], {
    encoding: 'utf8',
  });
}

/** The page count, and the first page's size in whole points (A4 is 595 by 842). */
export function readPdfInfo(pdfPath) {
  const info = execFileSync('pdfinfo', [pdfPath], {encoding: 'utf8'});
  const [, width, height] = info.match(/^Page size:\s+([\d.]+) x ([\d.]+)/m);
  return {
    pageCount: Number(info.match(/^Pages:\s+(\d+)/m)[1]),
    width: Math.round(Number(width)),
    height: Math.round(Number(height)),
  };
}
