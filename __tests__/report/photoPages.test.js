import {
  createJobRecord,
  createPhotos,
  listHtmlPages,
  readHtmlText,
  readTableRow,
  renderJobs,
} from '../support/reports';

const renderHtml = (fields, options) =>
  renderJobs([createJobRecord(fields)], options).html;
const renderText = (fields, options) =>
  readHtmlText(renderHtml(fields, options));

test('a photo has its step, number and time', () => {
  expect(renderText({photos: createPhotos(['rewash'])})).toContain(
    'Step 6 · Photo 1 Rewash Receiving tank 2027-01-10 09:10',
  );
});

test('each step without a photo says so', () => {
  expect(
    renderText({photos: createPhotos(['rewash'])}).match(/No photo/g),
  ).toHaveLength(10);
});

test('a photo without a time says so', () => {
  const photos = [{step: 'rewash', filePath: 'a.jpg', takenAt: null}];
  expect(renderText({photos})).toContain('Rewash Receiving tank Time unknown');
});

test('a missing file prints a placeholder and keeps its caption', () => {
  expect(
    renderText({photos: createPhotos(['rewash'])}, {missingPaths: ['0.jpg']}),
  ).toContain('Photo file not found Step 6 · Photo 1');
});

test('before and after share the first of three rows a page', () => {
  const [, ...photoPages] = listHtmlPages(renderHtml({photos: createPhotos()}));
  expect(photoPages.map(page => page.match(/<img/g).length)).toEqual([
    4, 3, 3, 3,
  ]);
  expect(readHtmlText(photoPages[0])).toMatch(
    /Before cleaning Photo 1 .* After cleaning Photo 10 .* Step 1/,
  );
});

test('the defects table cites the number of the defect’s photo', () => {
  const html = renderHtml({
    photos: createPhotos(),
    defects: [
      {description: 'Rust', severity: 'monitor', photoPath: null},
      {description: 'Crack', severity: 'urgent', photoPath: 'crack.jpg'},
    ],
  });
  expect(readTableRow(html, '2')).toEqual(['Crack', 'Urgent', 'Photo 12']);
  expect(readHtmlText(html)).toContain('Defect 2 · Photo 12 Urgent Crack');
});
