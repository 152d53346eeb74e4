import {
  createJobRecord,
  createReadings,
  readHtmlText,
  readTableRow,
  renderJobs,
} from '../support/reports';

const renderHtml = (fields, options) =>
  renderJobs([createJobRecord(fields)], options).html;
const renderText = (fields, options) =>
  readHtmlText(renderHtml(fields, options));
const renderReading = (reading, fields) =>
  renderHtml({waterReadings: createReadings({receiving: reading}), ...fields});
const AT_RISK = {property: {name: 'Aoba Heights', contaminationRisk: true}};

describe('heading', () => {
  test('names the report number, issue date, addressee and issuer', () => {
    expect(renderText()).toContain(
      'No. 2027-0004 Issued 2027-01-11 To Aoba Management Mizu Service',
    );
  });

  test('addresses a Japanese report with 御中', () => {
    expect(renderText({}, {language: 'ja'})).toContain('Aoba Management 御中');
  });

  test('prints the revision of a corrected report', () => {
    expect(renderText({revision: 2})).toContain('No. 2027-0004 (revision 2)');
  });

  test('prints the next due date', () => {
    expect(renderText()).toContain('Next cleaning due 2028-01-09');
  });

  test('prints without a firm profile', () => {
    expect(renderText({firm: null})).toContain('To Aoba Management Seal');
  });

  test('prints the seal image in place of the box to stamp', () => {
    const html = renderHtml({
      firm: {name: 'Mizu Service', sealPath: 'seal.jpg'},
    });
    expect(html).toMatch(/<img src="data:image[^>]*alt="Seal"/);
    expect(readHtmlText(html)).not.toContain('Seal');
  });

  test('counts the verdicts and defects', () => {
    const text = renderText({
      waterReadings: createReadings({
        receiving: {chlorineMgL: 0.4},
        elevated: {chlorineMgL: 0},
      }),
      defects: ['repair', 'urgent', 'repair'].map(severity => ({
        description: 'Crack',
        severity,
      })),
    });
    expect(text).toContain(
      '1 fail, 1 pass, 1 not measured Defects 1 urgent, 2 need repair',
    );
  });
});

describe('work', () => {
  test('names the crew and the supervisor’s certificate', () => {
    expect(readTableRow(renderHtml(), 'Supervisor')).toEqual([
      'Suzuki (certificate 77)',
      'Workers',
      'Sato, Tanaka',
    ]);
  });

  test.each([
    [{}, '08:45 – 12:20'],
    [{endAt: '2027-01-11T01:30:00+09:00'}, '08:45 – 2027-01-11 01:30'],
    [{startAt: null, endAt: null}, ''],
  ])('the times %j print as "%s"', (fields, expected) => {
    expect(readTableRow(renderHtml(fields), 'Work date')).toEqual([
      '2027-01-10',
      'Time',
      expected,
    ]);
  });

  test('access notes never print', () => {
    const property = {name: 'Aoba Heights', accessNotes: 'Key box 4821'};
    expect(renderHtml({property})).not.toContain('Key box');
  });

  test('a blank disinfection prints neither 0 nor the standard', () => {
    expect(readTableRow(renderHtml(), 'First disinfection')).toEqual([
      '',
      '',
      '',
    ]);
  });

  test('a disinfection below the standard has a note', () => {
    const use = {
      stage: 'first_disinfection',
      concentrationMgL: 80,
      standingMin: 20,
    };
    expect(renderText({chemicalUses: [use]})).toContain(
      '80 mg/L 20 min First disinfection was below the standard of 100 mg/L for 30 minutes.',
    );
  });

  test('an unticked safety item has an empty box', () => {
    expect(renderText({checkedSafetyItems: ['oxygen']})).toMatch(
      /☐ Ventilation running ☑\S? Oxygen measured/,
    );
  });

  test('a low oxygen reading stays on record beside the later one', () => {
    const oxygenReadings = [
      {oxygenPct: 17.5, measuredAt: '2027-01-10T08:50:00+09:00'},
      {oxygenPct: 20.9, measuredAt: '2027-01-10T09:05:00+09:00'},
    ];
    expect(
      readTableRow(renderHtml({oxygenReadings}), 'Oxygen readings'),
    ).toEqual(['17.5% (08:50, below 18%), 20.9% (09:05)']);
  });
});

describe('water quality', () => {
  test.each([
    [{chlorineMgL: 0.1}, {}, 'Free 0.1 mg/L', 'Pass (≥ 0.1 mg/L)'],
    [{chlorineMgL: 0.095}, {}, 'Free 0.095 mg/L', 'Fail (< 0.1 mg/L)'],
    [{chlorineMgL: 0}, {}, 'Free 0 mg/L', 'Fail (< 0.1 mg/L)'],
    [{chlorineMgL: 0.15}, AT_RISK, 'Free 0.15 mg/L', 'Fail (< 0.2 mg/L)'],
    [
      {chlorineMgL: 1.5, chlorineType: 'combined'},
      AT_RISK,
      'Combined 1.5 mg/L',
      'Pass (≥ 1.5 mg/L)',
    ],
    [{chlorineMgL: 0.4, chlorineType: null}, {}, '0.4 mg/L', ''],
    [{chlorineMgL: null}, {}, '', ''],
    [
      {chlorineMgL: 0.4, isNotApplicable: true},
      {},
      'Not applicable',
      'Not applicable',
    ],
  ])('%j with %j prints "%s" and "%s"', (reading, fields, value, verdict) => {
    const html = renderReading(reading, fields);
    expect(readTableRow(html, 'Residual chlorine')[0]).toBe(value);
    expect(readTableRow(html, 'Result (limit)')[0]).toBe(verdict);
  });

  test('colour prints as a number without a verdict', () => {
    expect(readTableRow(renderReading({colour: 900}), 'Colour')).toEqual([
      '900',
      '',
      '',
    ]);
  });

  test.each([
    [{chlorineMgL: 0.15}, true],
    [{chlorineMgL: 0.2}, false],
    [{chlorineMgL: 0.15, isNotApplicable: true}, false],
  ])('%j has the national-standard note: %s', (reading, expected) => {
    expect(renderReading(reading).includes('Notice No. 119')).toBe(expected);
  });
});

test('HTML in any text of the user’s creates no element', () => {
  const name = '<b>A&B</b>';
  const html = renderHtml({
    client: {name},
    property: {name, location: name},
    tank: {
      kind: 'receiving',
      name,
      material: name,
      capacityM3: null,
      dimensions: name,
    },
    firm: {name, address: name, phone: name},
    registration: {number: name},
    supervisor: {name, certificateNo: name},
    insideNotes: name,
    defects: [{description: name, severity: 'urgent', photoPath: 'defect.jpg'}],
  });
  expect(html).not.toContain('<b>');
  expect(readTableRow(html, 'Inside')).toEqual([name]);
});

test('a name that looks like a translation placeholder prints as typed', () => {
  const name = '{{name}} $t(common.add)';
  expect(renderText({client: {name}})).toContain(name);
});
