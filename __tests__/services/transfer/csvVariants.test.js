import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import {previewContent, readSample} from '../../support/csvFiles';
import {openServices} from '../../support/device';

const encodeCp932 = text =>
  Buffer.from(
    Encoding.convert(text, {from: 'UNICODE', to: 'SJIS', type: 'array'}),
  );

const rewriteCells = (text, editRows, options) =>
  Papa.unparse(editRows(Papa.parse(text.trim()).data), options);

const replaceRepeats = (text, mark) =>
  rewriteCells(text, rows =>
    rows.map((cells, rowIndex) =>
      cells.map((cell, index) =>
        cell && cell === rows[rowIndex - 1]?.[index] ? mark : cell,
      ),
    ),
  );

const VARIANTS = {
  'a byte order mark': text => `\ufeff${text}`,
  'CRLF line ends': text => text.replaceAll('\n', '\r\n'),
  'mixed line ends': text => text.replace('\n', '\r\n'),
  'UTF-16 little-endian and tabs': text =>
    Buffer.from(
      `\ufeff${rewriteCells(text, rows => rows, {delimiter: '\t'})}`,
      'utf16le',
    ),
  'UTF-16 big-endian': text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  CP932: encodeCp932,
  'semicolons under a title with commas': text =>
    `Tanks, by client, 2026\n${rewriteCells(text, rows => rows, {delimiter: ';'})}`,
  'title rows': text => `貯水槽台帳,,,\n作成日,2026/12/1,,\n\n${text}`,
  'empty rows': text => text.replaceAll('\n', '\n,,,\n\n'),
  'empty rows at the end': text => text + ',,,,,,,,,\r\n'.repeat(1000),
  'reversed columns': text =>
    rewriteCells(text, rows => rows.map(cells => cells.reverse())),
  'full-width spaces around cells': text =>
    rewriteCells(text, rows =>
      rows.map(cells => cells.map(cell => `\u3000${cell} `)),
    ),
  'an extra column': text =>
    rewriteCells(text, rows =>
      rows.map((cells, index) => [index || 'No.', ...cells]),
    ),
  'a total row': text => `${text},合計,,,,,77.25,,,\n`,
  'a total row in full-width digits': text =>
    `${text},合\u3000計,,,４基,,７７．２５㎥,,,\n`,
  'a footnote': text => `${text},※2026年12月現在\n,以下余白\n`,
  'numbered rows that are still unused': text =>
    rewriteCells(text, rows =>
      [...rows, [], []].map((cells, index) => [index || 'No.', ...cells]),
    ),
  'ditto marks': text => replaceRepeats(text, '〃'),
  '同上 for a repeated cell': text => replaceRepeats(text, '同上'),
  'dashes in empty cells': text =>
    rewriteCells(text, rows =>
      rows.map(cells => cells.map(cell => cell || '－')),
    ),
  'an end-of-file character': text => encodeCp932(`${text}\u001a`),
  'a repeated header': text => `${text}${text.split('\n')[0]}\n`,
};

async function readRows(phone, content) {
  const {rows, errors} = await previewContent(phone, content);
  return {rows: rows.map(({rowNumber, ...fields}) => fields), errors};
}

describe.each(['en', 'ja'])('the %s sample', language => {
  test.each(Object.keys(VARIANTS))(
    'gives the same rows with %s',
    async name => {
      const phone = await openServices();
      const text = readSample(language);
      const {rows} = await readRows(phone, text);
      expect(rows).toHaveLength(5);
      expect(await readRows(phone, VARIANTS[name](text))).toEqual({
        rows,
        errors: [],
      });
    },
  );
});

test('the bytes that Windows writes for 髙, ①, ㈱ and half-width katakana are read', async () => {
  const bytes = Buffer.from('95a88c8f96bc0d0afbfc8740878abbb8d70d0a', 'hex');
  const {rows} = await previewContent(await openServices(), bytes);
  expect(rows[0].propertyName).toBe('髙①㈱ｻｸﾗ');
});

test('a row has every field, with null for a blank and the property as its client', async () => {
  const {rows} = await readRows(await openServices(), 'Property\nAoba Heights');
  expect(rows).toEqual([
    {
      clientName: 'Aoba Heights',
      propertyName: 'Aoba Heights',
      location: null,
      tankName: null,
      kind: null,
      material: null,
      capacityM3: null,
      dimensions: null,
      lastCleanedOn: null,
      contact: null,
    },
  ]);
});

test('a line break in a cell is kept', async () => {
  const {rows} = await previewContent(
    await openServices(),
    'Property,Location\r\nAoba,"1-2-3\r\nEast"',
  );
  expect(rows[0].location).toBe('1-2-3\nEast');
});

test('a client named Total is not taken for a total row', async () => {
  const {rows} = await previewContent(
    await openServices(),
    'Client,Property\nTotal,Aoba Heights',
  );
  expect(rows).toMatchObject([{clientName: 'Total'}]);
});

test('a blank kind is read from a tank name that states it', async () => {
  const {rows} = await previewContent(
    await openServices(),
    '物件名,水槽名\n青葉,高架水槽2号',
  );
  expect(rows[0].kind).toBe('elevated');
});

test('an error names the row as the spreadsheet numbers it, and its column', async () => {
  const text = 'Title\n\nProperty,Location,容量\nAoba,"1\n2",24\n\nSakura,,big';
  const {errors} = await previewContent(await openServices(), text);
  expect(errors).toMatchObject([
    {rowNumber: 6, column: '容量', code: 'unreadable_capacity'},
  ]);
});

test.each([
  ['an unquoted comma', 'Aoba,1-2-3, Sample City', 'C', 'extra_cell'],
  ['no property', ',1-2-3', 'Property', 'missing_property'],
])(
  'a row with %s is reported and left out',
  async (name, line, column, code) => {
    const preview = await previewContent(
      await openServices(),
      `Property,Location\n${line}`,
    );
    expect(preview).toMatchObject({
      rows: [],
      errors: [{rowNumber: 2, column, code}],
    });
  },
);

test.each([
  ['an .xlsx file', 'PK\u0003\u0004', 'import_workbook'],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_workbook'],
  [
    'a picture',
    Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'),
    'import_not_csv',
  ],
  ['a NUL in a name', '物件名,材質\n青葉,F\0RP\n', 'import_not_csv'],
  ['a control character', 'Property\n青\u0001葉', 'import_control_character'],
  ['an escape character', '物件名\n\u001b[1m青葉', 'import_control_character'],
  ['an empty file', '', 'import_empty'],
  ['a file of empty rows', ',,\n\n', 'import_empty'],
  ['a header alone', 'Property,Kind\n', 'import_no_rows'],
  ['an unclosed quote', 'Property\n"Aoba\nSakura', 'import_invalid_quotes'],
  ['a file without a property column', 'Site\nAoba', 'missing_property_column'],
  [
    'a file over 10 MB',
    Buffer.alloc(10 * 1024 * 1024 + 1, 'a'),
    'import_too_large',
  ],
  [
    'a file of 20,001 rows',
    `Property${'\nAoba'.repeat(20001)}`,
    'import_too_many_rows',
  ],
])('%s is refused with its cause', async (name, content, code) => {
  await expect(
    previewContent(await openServices(), content),
  ).rejects.toMatchObject({code});
});

test('a file of 20,000 rows and some empty ones is read', async () => {
  const text = `Title\nProperty${'\nAoba\n'.repeat(20000)}`;
  const {rows} = await previewContent(await openServices(), text);
  expect(rows).toHaveLength(20000);
});
