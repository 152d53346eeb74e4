import {
  DISINFECTION_STANDARDS,
  isBelowStandard,
} from '../../domain/disinfection';
import {SAFETY_ITEMS} from '../../domain/enums';
import {formatDecimal} from '../../domain/numbers';
import {
  MIN_OXYGEN_PCT,
  hasUnresolvedLowOxygen,
  isLowOxygen,
} from '../../domain/oxygen';
import {splitIntoGroups} from '../../domain/splitIntoGroups';
import {createLabelCell} from '../layout/tables';
import {formatQuantity, formatSpecification, formatWorkTime} from './labels';

// The variation selector keeps iOS from drawing the ticked box as an emoji.
const CHECKED_BOX = '☑\ufe0e';
const UNCHECKED_BOX = '☐';
const SAFETY_COLUMN_COUNT = 3;

/** A section of `[label, text]` pairs, two pairs a row. */
export function createFactSection(title, facts) {
  const cells = facts.flatMap(([label, text]) => [
    createLabelCell(label),
    {text},
  ]);
  return {
    title,
    columnWidths: [105, 246, 105, 246],
    rows: splitIntoGroups(cells, 4),
  };
}

function formatWorkHours({startAt, endAt, workDate}, text) {
  const [start, end] = [startAt, endAt].map(timestamp =>
    timestamp ? formatWorkTime(timestamp, workDate, text) : '',
  );
  return (
    (start || end) && text.t('report.document.timeRange', {start, end}).trim()
  );
}

export function createWorkSection(job, text) {
  const {t, formatDate, formatTank, joinList} = text;
  const {property, tank, supervisor, workers} = job;
  const {name, certificateNo} = supervisor;
  return createFactSection(t('report.document.work'), [
    [t('report.document.property'), property.name],
    [t('report.document.location'), property.location],
    [t('report.document.tank'), formatTank(tank)],
    [t('report.document.specification'), formatSpecification(tank, text)],
    [t('report.document.workDate'), formatDate(job.workDate, 'document')],
    [t('report.document.time'), formatWorkHours(job, text)],
    [
      t('terms.role.supervisor'),
      certificateNo
        ? t('report.document.certifiedName', {name, certificateNo})
        : name,
    ],
    [t('report.document.workers'), joinList(workers.map(each => each.name))],
  ]);
}

export function createDisinfectionSection({chemicalUses}, {t, joinDetails}) {
  return {
    title: t('report.document.disinfection'),
    columnWidths: [156, 306, 128, 112],
    headings: [
      t('report.document.stage'),
      t('report.document.chemical'),
      t('report.document.concentration'),
      t('report.document.standingTime'),
    ],
    rows: chemicalUses.map(use => [
      {text: t(`terms.stage.${use.stage}`)},
      {
        text: joinDetails(
          use.chemicalName,
          use.chemicalLot && t('common.lot', {lot: use.chemicalLot}),
        ),
      },
      {text: formatQuantity(use.concentrationMgL, 'mg/L')},
      {text: formatQuantity(use.standingMin, t('report.document.minutes'))},
    ]),
    notes: chemicalUses.filter(isBelowStandard).map(({stage}) =>
      t('report.document.belowStandard', {
        stage: t(`terms.stage.${stage}`),
        ...DISINFECTION_STANDARDS[stage],
      }),
    ),
  };
}

function formatOxygenReading(reading, workDate, text) {
  const {t, joinList} = text;
  const {oxygenPct, measuredAt, isMistyped} = reading;
  return t('report.document.oxygenReading', {
    oxygenPct: formatDecimal(oxygenPct),
    details: joinList(
      [
        formatWorkTime(measuredAt, workDate, text),
        isLowOxygen(oxygenPct) &&
          t('report.document.lowOxygen', {minimum: MIN_OXYGEN_PCT}),
        isMistyped && t('report.document.mistyped'),
      ].filter(Boolean),
    ),
  });
}

function createOxygenRow({oxygenReadings, workDate}, text) {
  return [
    createLabelCell(text.t('report.document.oxygen')),
    {
      text: text.joinList(
        oxygenReadings.map(reading =>
          formatOxygenReading(reading, workDate, text),
        ),
      ),
      span: SAFETY_COLUMN_COUNT - 1,
      isAlert: hasUnresolvedLowOxygen(oxygenReadings),
    },
  ];
}

export function createSafetySection(job, text) {
  const {t} = text;
  const itemCells = SAFETY_ITEMS.map(item => {
    const box = job.checkedSafetyItems.includes(item)
      ? CHECKED_BOX
      : UNCHECKED_BOX;
    return {text: `${box} ${t(`terms.safetyItem.${item}`)}`};
  });
  return {
    title: t('report.document.safety'),
    columnWidths: [240, 231, 231],
    rows: [
      ...splitIntoGroups(itemCells, SAFETY_COLUMN_COUNT),
      createOxygenRow(job, text),
    ],
  };
}
