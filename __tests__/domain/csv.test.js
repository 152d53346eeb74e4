import fc from 'fast-check';
import Papa from 'papaparse';
import {formatCsvLines, unescapeFormula} from '../../src/domain/csv';

test.each(['=1+1', '+81 3 0000', '-2+3', '@SUM(A1)', '＝1+1', '=1\n+1'])(
  'the text %j is written so that a spreadsheet keeps it as text',
  text => {
    expect(formatCsvLines([[text]])).toBe(`"'${text}"\r\n`);
  },
);

test('null is an empty cell and zero is a number', () => {
  expect(formatCsvLines([[null, 0, 0.095]])).toBe(',0,0.095\r\n');
});

test('an apostrophe that escapes no formula is kept', () => {
  expect(unescapeFormula("'t Hooft House")).toBe("'t Hooft House");
});

test('any text is the same after writing, parsing and unescaping', () => {
  const unit = fc.constantFrom(...'\'="+-@,\n a髙①');
  fc.assert(
    fc.property(fc.string({unit}), text => {
      const options = {delimiter: ',', newline: '\r\n'};
      const [[cell]] = Papa.parse(
        formatCsvLines([[text, 'end']]),
        options,
      ).data;
      return unescapeFormula(cell) === text;
    }),
    {seed: 1, numRuns: 500},
  );
});
