import {readPdfInfo, readPdfText} from '../support/previewPdf';
import {setUpFakeAdapters} from './setUpFakeAdapters';

const fakes = setUpFakeAdapters();

test('prints each page of the HTML on A4', async () => {
  const path = await fakes.pdf.createPdf(
    '<p>清掃前</p><p style="break-before: page">清掃後</p>',
  );

  expect(readPdfInfo(path)).toEqual({pageCount: 2, width: 595, height: 842});
  expect(readPdfText(path)).toMatch(/清掃前\s*\f\s*清掃後/);
});

test('rejects a call while another runs', async () => {
  const firstCall = fakes.pdf.createPdf('<p>First</p>');

  await expect(fakes.pdf.createPdf('<p>Second</p>')).rejects.toThrow(
    'is running',
  );
  await firstCall;
});
