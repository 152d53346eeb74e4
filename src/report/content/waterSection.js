import {
  evaluateChlorine,
  getChlorineThreshold,
  isPassBelowNationalStandard,
} from '../../domain/chlorine';
import {WATER_POINTS} from '../../domain/enums';
import {formatDecimal} from '../../domain/numbers';
import {createLabelCell} from '../layout/tables';
import {formatQuantity} from './labels';

function createChlorineCell({chlorineType, chlorineMgL}, t) {
  const quantity = formatQuantity(chlorineMgL, 'mg/L');
  return {
    text:
      quantity && chlorineType
        ? t(`report.chlorineValue.${chlorineType}`, {quantity})
        : quantity,
  };
}

function createVerdictCell(reading, t) {
  const verdict = evaluateChlorine(reading);
  if (verdict === 'not_measured') {
    return {};
  }
  const threshold = getChlorineThreshold(reading);
  return {
    text: t(`terms.verdict.${verdict}`, {threshold}),
    style: 'strong',
    isAlert: verdict === 'fail',
  };
}

function createSensoryCell(result, t) {
  return {
    text: result && t(`terms.sensoryResult.${result}`),
    isAlert: result === 'abnormal',
  };
}

export function createWaterSection({waterReadings, property}, {t}) {
  const {contaminationRisk} = property;
  const readings = WATER_POINTS.map(point => ({
    ...waterReadings.find(reading => reading.point === point),
    contaminationRisk,
  }));
  const notApplicableCell = {
    text: t('terms.verdict.not_applicable'),
    style: 'muted',
  };
  const createRow = (label, createCell) => [
    createLabelCell(label),
    ...readings.map(reading =>
      reading.isNotApplicable ? notApplicableCell : createCell(reading),
    ),
  ];
  const isBelowNationalStandard = readings.some(
    reading => !reading.isNotApplicable && isPassBelowNationalStandard(reading),
  );
  return {
    title: t('report.document.water'),
    columnWidths: [156, 182, 182, 182],
    headings: ['', ...WATER_POINTS.map(point => t(`terms.point.${point}`))],
    rows: [
      createRow(t('terms.waterField.chlorineMgL'), reading =>
        createChlorineCell(reading, t),
      ),
      createRow(t('report.document.verdict'), reading =>
        createVerdictCell(reading, t),
      ),
      ...['colour', 'turbidity'].map(field =>
        createRow(t(`terms.waterField.${field}`), reading => ({
          text: formatDecimal(reading[field]),
        })),
      ),
      ...['odour', 'taste'].map(field =>
        createRow(t(`terms.waterField.${field}`), reading =>
          createSensoryCell(reading[field], t),
        ),
      ),
    ],
    notes: [
      contaminationRisk && t('report.document.riskNote'),
      isBelowNationalStandard && t('terms.nationalStandardNote'),
    ].filter(Boolean),
  };
}
