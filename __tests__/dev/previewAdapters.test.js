import fs from 'node:fs';
import path from 'node:path';
import {renderTankPicture} from '../../dev/pictures/renderTankPicture';
import {createBundler} from '../../dev/preview/server/createBundler';
import {startPreviewSession} from '../../dev/preview/startPreviewSession';

let preview;
let page;

beforeAll(async () => {
  const bundler = createBundler({
    entryPoint: path.join(__dirname, 'previewHarness.js'),
  });
  const body = await bundler.getScript();
  await bundler.dispose();
  preview = await startPreviewSession();
  page = preview.page;
  await page.route('**/bundles/app.js', route => route.fulfill({body}));
});

beforeEach(() => preview.installApp({data: 'fresh'}));

afterAll(() => preview.close());

async function writeCacheFile(name, text) {
  const {fileSystem} = preview.getAdapters();
  const filePath = `${fileSystem.cacheDirectory}/${name}`;
  await fileSystem.writeFile(filePath, text, 'utf8');
  return filePath;
}

test('the photo library copies the chosen file', async () => {
  const picturePath = await renderTankPicture('refill');
  let selection;

  await preview.chooseFiles([picturePath], () => {
    selection = page.evaluate(() =>
      window.adapters.photoLibrary.pickPhotos({limit: 0}),
    );
  });

  const [photo] = await selection;
  expect(fs.statSync(photo.path).size).toBe(fs.statSync(picturePath).size);
});

test('the document picker keeps the name of the chosen file', async () => {
  const filePath = await writeCacheFile('台帳.csv', 'name');
  let selection;

  await preview.chooseFiles([filePath], () => {
    selection = page.evaluate(() => window.adapters.documents.pickFile());
  });

  expect(await selection).toMatchObject({name: '台帳.csv', byteSize: 4});
});

test('sharing downloads the file under its name', async () => {
  const filePath = await writeCacheFile('報告書.pdf', 'content');

  const download = await preview.captureDownload(() =>
    page.evaluate(options => window.adapters.share.shareFile(options), {
      path: filePath,
    }),
  );

  expect(download.fileName).toBe('報告書.pdf');
  expect(fs.readFileSync(download.path, 'utf8')).toBe('content');
});

test('saving downloads the file under the requested name', async () => {
  const filePath = await writeCacheFile('temporary.zip', 'content');

  const download = await preview.captureDownload(() =>
    page.evaluate(options => window.adapters.documents.saveFile(options), {
      path: filePath,
      fileName: 'backup.zip',
    }),
  );

  expect(download.fileName).toBe('backup.zip');
});

test('archive progress reaches the page', async () => {
  const sourcePath = await writeCacheFile('a.txt', 'content');

  const progressValues = await page.evaluate(
    options => {
      const values = [];
      return window.adapters.archive
        .createArchive({...options, onProgress: value => values.push(value)})
        .then(() => values);
    },
    {sourcePaths: [sourcePath], targetPath: `${sourcePath}.zip`},
  );

  expect(progressValues).toEqual([0, 1]);
});

test('a billing error keeps its code', async () => {
  await preview.setControls({billingFailure: 'error'});

  const code = await page.evaluate(() =>
    window.adapters.billing.getStatus().catch(error => error.code),
  );

  expect(code).toBe('store_unavailable');
});

test('HtmlView scales a fixed-width page to the screen', async () => {
  await page.evaluate(props => window.renderComponent('HtmlView', props), {
    html: '<meta name="viewport" content="width=780"><p style="width: 200px">Report</p>',
    accessibilityLabel: 'Preview',
  });

  const paragraph = page
    .getByLabel('Preview')
    .contentFrame()
    .getByText('Report');

  expect((await paragraph.boundingBox()).width).toBe(100);
});

test('CameraView captures a photo once it is ready', async () => {
  const photoPath = await page.evaluate(
    () =>
      new Promise(resolve => {
        const ref = {current: null};
        const onReady = () =>
          resolve(ref.current.capturePhoto({subject: 'rewash'}));
        window.renderComponent('CameraView', {
          isActive: true,
          subject: 'rewash',
          ref,
          onReady,
        });
      }),
  );

  expect(fs.statSync(photoPath).size).toBeGreaterThan(0);
});

test('DatePicker reports the pressed day', async () => {
  await page.evaluate(() =>
    window.renderComponent('DatePicker', {
      mode: 'date',
      value: new Date(2024, 3, 30),
      language: 'ja',
      onChange: date => (document.title = date.toDateString()),
    }),
  );

  await page.getByRole('button', {name: 'Next month'}).click();
  await page.getByRole('button', {name: '2024-05-10'}).click();

  expect(await page.title()).toBe('Fri May 10 2024');
});
