import {evaluateChlorine, getChlorineThreshold} from '../../domain/chlorine';
import {formatCsvHeader, formatCsvLines} from '../../domain/csv';
import {getDatePart, getTimePart} from '../../domain/dates';
import {getText} from '../../languages/getText';

// The translation prefix of each column that holds an enum value.
const ENUM_PREFIXES = {
  tankKind: 'terms.tankKind',
  role: 'terms.role',
  chemicalKind: 'terms.chemicalKind',
  status: 'terms.jobStatus',
  stage: 'terms.stage',
  point: 'terms.point',
  chlorineType: 'terms.chlorineType',
  odour: 'terms.sensoryResult',
  taste: 'terms.sensoryResult',
  severity: 'terms.severity',
  contaminationRisk: 'csv.boolean',
};
const TIMESTAMP_COLUMNS = ['startAt', 'endAt', 'completedAt', 'archivedAt'];

/** A lookup in i18next costs more than the rest of a row, and few keys occur. */
function createCachedTranslator(t) {
  const texts = new Map();
  return function translateKey(key, threshold) {
    const cacheKey = `${key} ${threshold}`;
    if (!texts.has(cacheKey)) {
      texts.set(cacheKey, t(key, {threshold}));
    }
    return texts.get(cacheKey);
  };
}

function formatVerdict(reading, translate) {
  const verdict = reading.isNotApplicable
    ? 'not_applicable'
    : evaluateChlorine(reading);
  return verdict === 'not_measured'
    ? null
    : translate(`terms.verdict.${verdict}`, getChlorineThreshold(reading));
}

const formatTimestamp = timestamp =>
  `${getDatePart(timestamp)} ${getTimePart(timestamp)}`;

/** Returns `formatCell(record)` for `column`. */
function createCellFormatter(column, translate) {
  const formatUnlessBlank = formatValue => record =>
    record[column] === null ? null : formatValue(record[column]);
  if (column === 'verdict') {
    return record => formatVerdict(record, translate);
  }
  if (column === 'workerNames') {
    return record => record[column].join(translate('common.listSeparator'));
  }
  if (column in ENUM_PREFIXES) {
    return formatUnlessBlank(value =>
      translate(`${ENUM_PREFIXES[column]}.${value}`),
    );
  }
  if (TIMESTAMP_COLUMNS.includes(column)) {
    return formatUnlessBlank(formatTimestamp);
  }
  return record => record[column];
}

/** Returns the functions that write CSV text with `columns` in `language`. */
export function createCsvFormatter(columns, language) {
  const {t} = getText(language);
  const translate = createCachedTranslator(t);
  const cellFormatters = columns.map(column =>
    createCellFormatter(column, translate),
  );
  return {
    formatHeader: () =>
      formatCsvHeader(columns.map(column => t(`csv.columns.${column}`))),

    formatRecords: records =>
      formatCsvLines(
        records.map(record =>
          cellFormatters.map(formatCell => formatCell(record)),
        ),
      ),
  };
}
