import {
  createJobRecord,
  createReadings,
  listHtmlPages,
  readHtmlText,
  readTableRow,
  renderJobs,
} from '../support/reports';

function renderVisit(description = 'Crack') {
  return renderJobs([
    createJobRecord({
      waterReadings: createReadings({receiving: {chlorineMgL: 0.4}}),
    }),
    createJobRecord({
      reportNumber: '2027-0005',
      tank: {kind: 'elevated', capacityM3: 6},
      defects: [{description, severity: 'urgent'}],
    }),
  ]).html;
}

test('the summary lists each tank with its results and first page', () => {
  const html = renderVisit();
  expect(readTableRow(html, 'Receiving tank')).toEqual([
    'FRP, 24 m³',
    '1 pass 2 not measured',
    'None recorded',
    'No. 2027-0004',
    '2',
  ]);
});

test('the summary lists the defects of every tank', () => {
  expect(readHtmlText(listHtmlPages(renderVisit())[0])).toContain(
    'Elevated tank Crack Urgent',
  );
});

test('a cited page is right when the summary takes several pages', () => {
  const html = renderVisit('Crack\n'.repeat(150));
  const pageNumber = Number(readTableRow(html, 'Elevated tank').at(-1));
  expect(readHtmlText(listHtmlPages(html)[pageNumber - 1])).toMatch(
    /^Water Tank Cleaning Report No\. 2027-0005 Issued/,
  );
});
