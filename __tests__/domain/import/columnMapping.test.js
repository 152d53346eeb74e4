import {
  describeColumns,
  needsReview,
  proposeMapping,
} from '../../../src/domain/import/columnMapping';

const toRows = (...lines) =>
  lines.map((line, index) => ({rowNumber: index + 1, cells: line.split(',')}));

test.each([
  ['住所', 'location'],
  ['容量', 'capacityM3'],
  ['有効容量（㎥）', 'capacityM3'],
  ['容量ℓ', 'capacityM3'],
  ['現場名', 'propertyName'],
  ['capacity_m3', 'capacityM3'],
  ['前回\n清掃日', 'lastCleanedOn'],
  ['lastCleanedOn', 'lastCleanedOn'],
  ['物　件　名', 'propertyName'],
  ['PROPERTY*', 'propertyName'],
])('the header %j names %s', (header, field) => {
  expect(proposeMapping(toRows(header)).columns).toEqual({[field]: 0});
});

test('the effective capacity wins over the nominal capacity', () => {
  const {columns} = proposeMapping(toRows('物件名,容量,有効容量'));
  expect(columns.capacityM3).toBe(2);
});

test('a header that occurs twice is left to the user', () => {
  expect(proposeMapping(toRows('Property,Kind,Kind'))).toMatchObject({
    columns: {propertyName: 0},
    ambiguousFields: ['kind'],
  });
});

test('an unrecognized header is found under a title row', () => {
  const rows = toRows('Our tanks', 'Site,Owner,Size', 'Aoba,Sato,24');
  expect(proposeMapping(rows).headerIndex).toBe(1);
});

test.each([
  ['no property column', ['Site,Kind', 'Aoba,receiving'], true],
  ['an unknown column', ['Property,Done', 'Aoba,2026/5/10'], true],
  ['an unknown column without data', ['Property,Done', 'Aoba,'], false],
  ['only known columns', ['Property,Kind', 'Aoba,receiving'], false],
])(
  'for a file with %s, the need for review is as expected',
  (name, lines, expected) => {
    const rows = toRows(...lines);
    expect(needsReview(rows, proposeMapping(rows))).toBe(expected);
  },
);

test('the 27th column is AA', () => {
  const columns = describeColumns(toRows(','.repeat(26)), 0);
  expect(columns[26].letters).toBe('AA');
});
