import {evaluateChlorine, getChlorineThreshold} from '../../domain/chlorine';
import {formatCsvHeader, formatCsvLines} from '../../domain/csv';
import {getDatePart, getTimePart} from '../../domain/dates';
import {createI18n} from '../../languages/createI18n';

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

/** A lookup in i18next costs more than the rest of a cell, and few keys occur. */
function createCachedTranslator(language) {
  const {t} = createI18n(language);
  const texts = new Map();
  return function translate(key, threshold) {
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

function formatCell(record, column, translate) {
  if (column === 'verdict') {
    return formatVerdict(record, translate);
  }
  const value = record[column] ?? null;
  if (value === null) {
    return null;
  }
  if (column in ENUM_PREFIXES) {
    return translate(`${ENUM_PREFIXES[column]}.${value}`);
  }
  if (TIMESTAMP_COLUMNS.includes(column)) {
    return `${getDatePart(value)} ${getTimePart(value)}`;
  }
  return Array.isArray(value)
    ? value.join(translate('common.listSeparator'))
    : value;
}

/** Returns the functions that write CSV text in `language`. */
export function createCsvFormatter(language) {
  const translate = createCachedTranslator(language);
  return {
    translate,

    formatHeader: columns =>
      formatCsvHeader(columns.map(name => translate(`csv.columns.${name}`))),

    formatRecords: (columns, records) =>
      formatCsvLines(
        records.map(record =>
          columns.map(column => formatCell(record, column, translate)),
        ),
      ),
  };
}
