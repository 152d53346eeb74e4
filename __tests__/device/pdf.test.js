import {CACHE_DIRECTORY, nativeFs, nativePdf} from './support/nativeModules';

import {createPdfAdapter} from '../../src/device/pdf';

beforeEach(() => {
  jest.useFakeTimers();
  nativePdf.convert.mockResolvedValue({filePath: '/tmp/a.pdf'});
});

afterEach(() => {
  jest.useRealTimers();
});

test('createPdf requests a white A4 page', async () => {
  await createPdfAdapter().createPdf('<p>a</p>');
  expect(nativePdf.convert.mock.lastCall[0]).toMatchObject({
    html: '<p>a</p>',
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
  });
});

test('createPdf moves the output under the cache directory', async () => {
  const path = await createPdfAdapter().createPdf('<p>a</p>');
  expect(path.startsWith(`${CACHE_DIRECTORY}/`)).toBe(true);
  expect(nativeFs.moveFile).toHaveBeenCalledWith('/tmp/a.pdf', path, {});
});

test('a concurrent call rejects and leaves the first call running', async () => {
  const pdf = createPdfAdapter();
  const firstCall = pdf.createPdf('<p>a</p>');
  await expect(pdf.createPdf('<p>b</p>')).rejects.toThrow('another call');
  await expect(firstCall).resolves.toMatch(/\.pdf$/);
});

test('a call that never settles times out and allows the next one', async () => {
  const pdf = createPdfAdapter();
  nativePdf.convert.mockReturnValueOnce(new Promise(() => {}));
  const stalledCall = pdf.createPdf('<p>a</p>');
  jest.runOnlyPendingTimers();
  await expect(stalledCall).rejects.toThrow('timed out');
  await expect(pdf.createPdf('<p>b</p>')).resolves.toMatch(/\.pdf$/);
});
