import {MIN_OXYGEN_PCT} from '../../../domain/oxygen';
import {
  isReadingBlank,
  listAbnormalFields,
  listBlankWaterFields,
} from '../../../domain/waterReadings';
import {describeDose} from '../chemicals/chemicalText';
import {describeChlorine, getVerdictBadge} from '../water/waterText';

const MAX_QUOTED_LENGTH = 20;

function getTitle({segment, type, owner, use}, {t}) {
  if (segment === 'safety') {
    return t(
      type === 'unticked_items'
        ? 'jobs.finding.safetyChecklist'
        : 'jobs.oxygen.title',
    );
  }
  if (segment === 'steps') {
    return t(`terms.step.${owner}`);
  }
  if (segment === 'chemicals') {
    return t(`terms.stage.${use.stage}`);
  }
  if (segment === 'water') {
    return t(`terms.point.${owner}`);
  }
  return t(
    type === 'blank_defect' ? 'jobs.defects.title' : 'jobs.segment.inspection',
  );
}

function listFields(fields, {t, joinList}) {
  return joinList(fields.map(field => t(`jobs.field.${field}`)));
}

function listWaterFields(fields, {t, joinList}) {
  return joinList(fields.map(field => t(`terms.waterField.${field}`)));
}

function quoteInvalidText(label, typedText, {t}) {
  const isLong = typedText.length > MAX_QUOTED_LENGTH;
  return t('jobs.finding.invalid', {
    label,
    text: isLong ? `${typedText.slice(0, MAX_QUOTED_LENGTH)}…` : typedText,
  });
}

const describeInvalidField = (finding, text) =>
  quoteInvalidText(listFields([finding.field], text), finding.text, text);

// Each takes the finding and the result of `useText`.
const SUBTITLE_GETTERS = {
  missing_photo: (finding, {t}) => t('jobs.finding.printsNoPhoto'),
  photo_on_other_date: ({photo}, {t, formatTimestamp}) =>
    t('jobs.finding.photoOnOtherDate', {time: formatTimestamp(photo.takenAt)}),
  low_oxygen: ({reading}, {t}) =>
    t('jobs.finding.lowOxygen', {
      oxygenPct: reading.oxygenPct,
      minimum: MIN_OXYGEN_PCT,
    }),
  unticked_items: ({items}, {t, joinList}) =>
    t('jobs.finding.unticked', {
      items: joinList(items.map(item => t(`terms.safetyItem.${item}`))),
    }),
  blank_oxygen: (finding, {t}) => t('terms.verdict.not_measured'),
  oxygen_on_other_date: (finding, {t}) => t('jobs.finding.oxygenOnOtherDate'),
  below_standard: ({use}, text) => describeDose(use, text),
  expired_lot: ({use}, {t, formatDate}) =>
    t('jobs.finding.expiredLot', {date: formatDate(use.chemicalExpiresOn)}),
  running_timer: (finding, {t}) => t('jobs.finding.runningTimer'),
  blank_chemical: ({fields}, text) => listFields(fields, text),
  failed_chlorine: ({reading}, text) =>
    text.joinDetails(
      describeChlorine(reading, text),
      getVerdictBadge(reading, text).label,
    ),
  abnormal_water: ({reading}, text) =>
    text.t('jobs.water.abnormal', {
      fields: listWaterFields(listAbnormalFields(reading), text),
    }),
  blank_chlorine_type: (finding, {t}) => t('jobs.finding.noChlorineType'),
  blank_water: ({reading}, text) =>
    isReadingBlank(reading)
      ? text.t('terms.verdict.not_measured')
      : listWaterFields(listBlankWaterFields(reading), text),
  below_national_standard: ({reading}, text) =>
    `${describeChlorine(reading, text)}\n${text.t('terms.nationalStandardNote')}`,
  blank_notes: ({fields}, text) => listFields(fields, text),
  blank_defect: (finding, {t}) => t('jobs.defects.noDescription'),
  invalid_oxygen: describeInvalidField,
  invalid_chemical: describeInvalidField,
  invalid_text: describeInvalidField,
  invalid_water: (finding, text) =>
    quoteInvalidText(
      listWaterFields([finding.field], text),
      finding.text,
      text,
    ),
};

/** Returns the `title` and `subtitle` of a finding of `reviewJob`. */
export function describeFinding(finding, text) {
  return {
    title: getTitle(finding, text),
    subtitle: SUBTITLE_GETTERS[finding.type](finding, text),
  };
}
