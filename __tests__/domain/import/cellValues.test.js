import {parseCell} from '../../../src/domain/import/cellValues';

const CONTEXT = {header: '', today: '2027-01-10'};

function expectErrorCode(field, text, code) {
  expect(() => parseCell(field, text, CONTEXT)).toThrow(
    expect.objectContaining({code}),
  );
}

test.each([
  '2026-05-10',
  '2026/5/10',
  '2026.05.10',
  '２０２６／５／１０',
  '2026年5月10日',
  '2026年 5月 10日',
  '2026年5月10日（日）',
  '2026年5月10日日曜日',
  '令和8年5月10日',
  '令和８年５月１０日',
  '㋿8年5月10日',
  'R8.5.10',
  'r08/05/10',
  'Ｒ８．５．１０',
  '20260510',
  '2026/5/10 0:00',
  '2026-05-10T00:00:00',
  '10 May 2026',
  '10-MAY-2026',
  'May 10th, 2026',
  'Sunday, May 10, 2026',
  '46152',
])('%j is 10 May 2026', text => {
  expect(parseCell('lastCleanedOn', text, CONTEXT)).toBe('2026-05-10');
});

test.each([
  ['令和元年5月1日', '2019-05-01'],
  ['H31.4.30', '2019-04-30'],
  ['平成30年12月1日', '2018-12-01'],
  ['24/12/2025', '2025-12-24'],
  ['12/24/2025', '2025-12-24'],
  ['5/5/2026', '2026-05-05'],
  ['1 August 2026', '2026-08-01'],
  ['2027/1/10', '2027-01-10'],
])('%j is the date %s', (text, expectedDate) => {
  expect(parseCell('lastCleanedOn', text, CONTEXT)).toBe(expectedDate);
});

test.each([
  ['5/10/2026', 'ambiguous_date'],
  ['26/5/10', 'ambiguous_date'],
  ['8.5.10', 'ambiguous_date'],
  ['2026/2/30', 'invalid_date'],
  ['2026/13/1', 'invalid_date'],
  ['1900/1/1', 'invalid_date'],
  ['平成31年5月10日', 'invalid_date'],
  ['令和元年4月1日', 'invalid_date'],
  ['2026年5月', 'unreadable_date'],
  ['5月10日', 'unreadable_date'],
  ['2026', 'unreadable_date'],
  ['2026/5/10-11', 'unreadable_date'],
  ['R8.5頃10', 'unreadable_date'],
  ['last spring', 'unreadable_date'],
  ['2027/1/11', 'date_in_future'],
])('the date %j is reported as %s', (text, code) => {
  expectErrorCode('lastCleanedOn', text, code);
});

test.each([
  ['24', 24],
  ['２４', 24],
  ['24㎥', 24],
  ['24 m³', 24],
  ['24M3', 24],
  ['24t', 24],
  ['24立米', 24],
  ['４．５', 4.5],
  ['4,5', 4.5],
  ['1,200.5', 1200.5],
  ['2.40E+01', 24],
  ['24,000L', 24],
  ['500ℓ', 0.5],
])('the capacity %j is %d m³', (text, expectedCapacity) => {
  expect(parseCell('capacityM3', text, CONTEXT)).toBe(expectedCapacity);
});

test.each([
  '容量（L）',
  'Capacity (litres)',
  '容量[ℓ]',
  '容量L',
  'Capacity / l',
])('a plain number under %j is in litres', header => {
  expect(parseCell('capacityM3', '24000', {...CONTEXT, header})).toBe(24);
});

test.each([
  ['1,200', 'unreadable_capacity'],
  ['0', 'number_range'],
  ['-3', 'number_range'],
  ['12-15', 'unreadable_capacity'],
  ['12×2', 'unreadable_capacity'],
  ['12 x 2 L', 'unreadable_capacity'],
  ['12×2(L)', 'unreadable_capacity'],
  ['24 gal', 'unreadable_capacity'],
  ['約24', 'unreadable_capacity'],
])('the capacity %j is reported as %s', (text, code) => {
  expectErrorCode('capacityM3', text, code);
});

test.each([
  ['受水槽', 'receiving'],
  ['地下受水槽', 'receiving'],
  ['受', 'receiving'],
  ['高', 'elevated'],
  ['RECEIVING', 'receiving'],
  ['高置水槽', 'elevated'],
  ['高架水槽', 'elevated'],
  ['Elevated tank', 'elevated'],
])('the kind %j is %s', (text, expectedKind) => {
  expect(parseCell('kind', text, CONTEXT)).toBe(expectedKind);
});

test.each(['貯水槽', '受水槽・高置水槽', 'fire tank'])(
  'the kind %j is reported, not guessed',
  text => {
    expectErrorCode('kind', text, 'unknown_kind');
  },
);

test.each(['', '-', '－', 'N/A', '不明', '未実施'])(
  '%j is a blank date',
  text => {
    expect(parseCell('lastCleanedOn', text, CONTEXT)).toBeNull();
  },
);

test('a name keeps its width and inner spacing', () => {
  expect(parseCell('propertyName', 'ﾒｿﾞﾝ　Ａ①', CONTEXT)).toBe('ﾒｿﾞﾝ　Ａ①');
});

test('a spreadsheet error is not imported as a name', () => {
  expectErrorCode('clientName', '#REF!', 'formula_error');
});

test('a name over the length limit is reported', () => {
  expectErrorCode('propertyName', 'a'.repeat(201), 'too_long');
});
