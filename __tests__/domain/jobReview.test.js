import {SAFETY_ITEMS, STEPS} from '../../src/domain/enums';
import {countFindingsToConfirm, reviewJob} from '../../src/domain/jobReview';

const USE = {
  id: 'use',
  stage: 'first_disinfection',
  chemicalName: 'Sodium hypochlorite',
  chemicalExpiresOn: '2030-01-01',
  concentrationMgL: 100,
  standingMin: 30,
  timerStartedAt: null,
};
const READING = {
  point: 'receiving',
  chlorineType: 'free',
  chlorineMgL: 0.4,
  colour: 1,
  turbidity: 0,
  odour: 'normal',
  taste: 'normal',
};
const createPhotos = takenAt => STEPS.map(step => ({step, takenAt}));
const FULL_JOB = {
  workDate: '2027-01-10',
  endAt: null,
  property: {contaminationRisk: false},
  checkedSafetyItems: SAFETY_ITEMS,
  oxygenReadings: [{oxygenPct: 20.9}],
  photos: createPhotos('2027-01-10T10:00:00+09:00'),
  chemicalUses: [USE],
  waterReadings: [READING],
  insideNotes: 'Clean',
  outsideNotes: 'Locked',
  defects: [],
  invalidInputs: {},
};

const withUse = changes => ({chemicalUses: [{...USE, ...changes}]});
const withReading = changes => ({waterReadings: [{...READING, ...changes}]});
const withOxygen = (...values) => ({
  oxygenReadings: values.map(oxygenPct => ({oxygenPct})),
});
const reviewChanges = changes => reviewJob({...FULL_JOB, ...changes});

test.each([
  ['a fully recorded job', {}],
  ['oxygen at exactly 18%', withOxygen(18)],
  ['low oxygen followed by a normal reading', withOxygen(17.4, 20.9)],
  ['any colour and turbidity', withReading({colour: 999, turbidity: 999})],
  [
    'a blank point that is not applicable',
    withReading({isNotApplicable: true, chlorineMgL: null}),
  ],
  ['a photo with an unknown time', {photos: createPhotos(null)}],
  [
    'photos after midnight in a job that ends the next day',
    {photos: createPhotos('2027-01-11T01:00:00'), endAt: '2027-01-11T02:00:00'},
  ],
])('%s has no finding', (name, changes) => {
  expect(reviewChanges(changes)).toEqual([]);
});

test.each([
  [
    'a step without a photo',
    {photos: FULL_JOB.photos.slice(1)},
    'photo',
    'missing_photo',
  ],
  [
    'low oxygen after a normal reading',
    withOxygen(20.9, 17.9),
    'failed',
    'low_oxygen',
  ],
  [
    'low oxygen marked as mistyped',
    {oxygenReadings: [{oxygenPct: 2.09, isMistyped: true}]},
    'failed',
    'low_oxygen',
  ],
  [
    'an unticked safety item',
    {checkedSafetyItems: SAFETY_ITEMS.slice(1)},
    'failed',
    'unticked_items',
  ],
  [
    'a short disinfection',
    withUse({standingMin: 20}),
    'failed',
    'below_standard',
  ],
  [
    'an expired lot',
    withUse({chemicalExpiresOn: '2027-01-09'}),
    'failed',
    'expired_lot',
  ],
  [
    'an oxygen reading on another date',
    {oxygenReadings: [{oxygenPct: 20.9, measuredAt: '2027-01-12T10:00:00'}]},
    'note',
    'oxygen_on_other_date',
  ],
  [
    'a running timer',
    withUse({timerStartedAt: '2027-01-10T10:00:00'}),
    'timer',
    'running_timer',
  ],
  [
    'chlorine below the threshold',
    withReading({chlorineMgL: 0.05}),
    'failed',
    'failed_chlorine',
  ],
  [
    'an abnormal taste',
    withReading({taste: 'abnormal'}),
    'failed',
    'abnormal_water',
  ],
  [
    'invalid text',
    {invalidInputs: {'use.standingMin': 'abc'}},
    'invalid',
    'invalid_chemical',
  ],
  ['an oxygen tick without a value', withOxygen(), 'blank', 'blank_oxygen'],
  [
    'a blank concentration',
    withUse({concentrationMgL: null}),
    'blank',
    'blank_chemical',
  ],
  [
    'a blank chlorine value',
    withReading({chlorineMgL: null}),
    'blank',
    'blank_water',
  ],
  [
    'a chlorine value without a type',
    withReading({chlorineType: null}),
    'blank',
    'blank_chlorine_type',
  ],
  ['blank notes', {insideNotes: null}, 'blank', 'blank_notes'],
  [
    'a defect without a description',
    {defects: [{description: ''}]},
    'blank',
    'blank_defect',
  ],
  [
    'a pass below the national standard',
    withReading({chlorineMgL: 0.15}),
    'note',
    'below_national_standard',
  ],
  [
    'a photo from another day',
    {
      photos: [
        ...FULL_JOB.photos,
        {step: 'rewash', takenAt: '2027-01-09T10:00:00'},
      ],
    },
    'note',
    'photo_on_other_date',
  ],
])('%s is listed', (name, changes, group, type) => {
  expect(reviewChanges(changes)).toMatchObject([{group, type}]);
});

test('blank fields and notes need no confirmation', () => {
  const findings = reviewChanges(withReading({chlorineMgL: 0.15, taste: null}));

  expect(countFindingsToConfirm(findings)).toEqual([]);
});

test('the confirmation counts missing photos and failed checks', () => {
  const findings = reviewChanges({
    photos: FULL_JOB.photos.slice(2),
    ...withOxygen(17),
  });

  expect(countFindingsToConfirm(findings)).toEqual([
    {group: 'photo', count: 2},
    {group: 'failed', count: 1},
  ]);
});
