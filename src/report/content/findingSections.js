import {PAGE_WIDTH} from '../layout/metrics';
import {createLabelCell} from '../layout/tables';
import {getDefectPhotoNumber} from './photoEntries';

export function createInspectionSection({insideNotes, outsideNotes}, {t}) {
  return {
    title: t('report.document.inspection'),
    columnWidths: [105, 597],
    rows: [
      [createLabelCell(t('report.document.inside')), {text: insideNotes}],
      [createLabelCell(t('report.document.outside')), {text: outsideNotes}],
    ],
  };
}

export function createSeverityCell(severity, {t}) {
  return {
    text: t(`terms.severity.${severity}`),
    style: 'strong',
    isAlert: severity === 'urgent',
  };
}

export function createDefectSection(job, text) {
  const {t} = text;
  const title = t('report.document.defects');
  if (job.defects.length === 0) {
    const rows = [[{text: t('report.document.noDefects')}]];
    return {title, columnWidths: [PAGE_WIDTH], rows};
  }
  return {
    title,
    columnWidths: [44, 458, 112, 88],
    headings: [
      t('report.document.defectIndex'),
      t('report.document.description'),
      t('report.document.severity'),
      t('report.document.photo'),
    ],
    rows: job.defects.map((defect, index) => [
      createLabelCell(String(index + 1)),
      {text: defect.description},
      createSeverityCell(defect.severity, text),
      {
        text:
          defect.photoPath &&
          t('report.document.photoNumber', {
            number: getDefectPhotoNumber(job, defect),
          }),
      },
    ]),
  };
}
