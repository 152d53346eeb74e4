// What Finish lists. A finding is `{group, type, segment, owner, …details}`;
// `owner` is the step, sampling point or entry id that it concerns.
import {evaluateChlorine, isPassBelowNationalStandard} from './chlorine';
import {getDatePart} from './dates';
import {isBelowStandard, isLotExpired} from './disinfection';
import {SAFETY_ITEMS, STEPS, WATER_POINTS} from './enums';
import {listInvalidInputs} from './invalidInputs';
import {hasUnresolvedLowOxygen} from './oxygen';
import {listMissingSteps} from './steps';
import {listAbnormalFields, listBlankWaterFields} from './waterReadings';

/** In display order. The first four need a confirmation before completion. */
export const FINDING_GROUPS = [
  'photo',
  'timer',
  'failed',
  'invalid',
  'blank',
  'note',
];
const CONFIRMED_GROUPS = FINDING_GROUPS.slice(0, 4);

/** Turns `[isFound, group, type]` checks into findings that share `details`. */
function collectFindings(details, checks) {
  return checks
    .filter(([isFound]) => isFound)
    .map(([, group, type]) => ({group, type, ...details}));
}

/** Night work also covers the date of its end. An unknown time is not flagged. */
function isOnOtherDate(timestamp, {workDate, endAt}) {
  const workDates = [workDate, getDatePart(endAt ?? workDate)];
  return Boolean(timestamp) && !workDates.includes(getDatePart(timestamp));
}

function reviewSafety(job) {
  const {checkedSafetyItems, oxygenReadings} = job;
  const items = SAFETY_ITEMS.filter(item => !checkedSafetyItems.includes(item));
  const reading = oxygenReadings.at(-1);
  return collectFindings({segment: 'safety', items, reading}, [
    [hasUnresolvedLowOxygen(oxygenReadings), 'failed', 'low_oxygen'],
    [items.length > 0, 'failed', 'unticked_items'],
    [!reading, 'blank', 'blank_oxygen'],
    [
      oxygenReadings.some(each => isOnOtherDate(each.measuredAt, job)),
      'note',
      'oxygen_on_other_date',
    ],
  ]);
}

function reviewPhotos(job) {
  const missingSteps = listMissingSteps(job.photos);
  return STEPS.flatMap(step => {
    const photo = job.photos.find(
      each => each.step === step && isOnOtherDate(each.takenAt, job),
    );
    return collectFindings({segment: 'steps', owner: step, photo}, [
      [missingSteps.includes(step), 'photo', 'missing_photo'],
      [photo, 'note', 'photo_on_other_date'],
    ]);
  });
}

function reviewChemicalUse(use, {workDate}) {
  const fields = ['chemicalName', 'concentrationMgL', 'standingMin'].filter(
    field => use[field] === null,
  );
  return collectFindings({segment: 'chemicals', owner: use.id, use, fields}, [
    [isBelowStandard(use), 'failed', 'below_standard'],
    [isLotExpired(use, workDate), 'failed', 'expired_lot'],
    [use.timerStartedAt, 'timer', 'running_timer'],
    [fields.length > 0, 'blank', 'blank_chemical'],
  ]);
}

function reviewWaterReading(storedReading, {property}) {
  const {contaminationRisk} = property;
  const reading = {...storedReading, contaminationRisk};
  const {point, chlorineMgL, chlorineType} = reading;
  return collectFindings({segment: 'water', owner: point, reading}, [
    [evaluateChlorine(reading) === 'fail', 'failed', 'failed_chlorine'],
    [listAbnormalFields(reading).length > 0, 'failed', 'abnormal_water'],
    [chlorineMgL !== null && !chlorineType, 'blank', 'blank_chlorine_type'],
    [listBlankWaterFields(reading).length > 0, 'blank', 'blank_water'],
    [isPassBelowNationalStandard(reading), 'note', 'below_national_standard'],
  ]);
}

function reviewInspection(job) {
  const fields = ['insideNotes', 'outsideNotes'].filter(field => !job[field]);
  return collectFindings({segment: 'inspection', fields}, [
    [fields.length > 0, 'blank', 'blank_notes'],
    [job.defects.some(each => !each.description), 'blank', 'blank_defect'],
  ]);
}

function reviewInvalidInput(input, {chemicalUses}) {
  const use = chemicalUses.find(({id}) => id === input.owner);
  const finding = {group: 'invalid', ...input};
  if (use) {
    return {...finding, type: 'invalid_chemical', segment: 'chemicals', use};
  }
  if (WATER_POINTS.includes(input.owner)) {
    return {...finding, type: 'invalid_water', segment: 'water'};
  }
  return input.owner === 'oxygen'
    ? {...finding, type: 'invalid_oxygen', segment: 'safety'}
    : {...finding, type: 'invalid_text', segment: 'inspection'};
}

/** Returns everything in the job record that deserves a look before completion. */
export function reviewJob(job) {
  return [
    ...reviewSafety(job),
    ...reviewPhotos(job),
    ...job.chemicalUses.flatMap(use => reviewChemicalUse(use, job)),
    ...job.waterReadings
      .filter(reading => !reading.isNotApplicable)
      .flatMap(reading => reviewWaterReading(reading, job)),
    ...reviewInspection(job),
    ...listInvalidInputs(job).map(input => reviewInvalidInput(input, job)),
  ];
}

/** Returns `[{group, count}]` of the findings that completion must confirm. */
export function countFindingsToConfirm(findings) {
  return CONFIRMED_GROUPS.map(group => ({
    group,
    count: findings.filter(finding => finding.group === group).length,
  })).filter(({count}) => count > 0);
}
