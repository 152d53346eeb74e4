import {
  createDefectSection,
  createInspectionSection,
} from './content/findingSections';
import {
  layOutParties,
  layOutRunningHeader,
  layOutTitleHeader,
} from './content/headers';
import {formatIssueDate, formatReportNumber} from './content/labels';
import {layOutPhotoPages} from './content/photoPages';
import {layOutSummaryCards} from './content/summary';
import {createWaterSection} from './content/waterSection';
import {
  createDisinfectionSection,
  createSafetySection,
  createWorkSection,
} from './content/workSections';
import {flowSections} from './layout/flowSections';

const SECTION_FACTORIES = [
  createWorkSection,
  createDisinfectionSection,
  createWaterSection,
  createInspectionSection,
  createDefectSection,
  createSafetySection,
];

/** Returns the pages of one job: its results, then its photo record. */
export function layOutJobPages(job, context) {
  const {images, text} = context;
  const {t, joinDetails} = text;
  const title = t('report.document.title');
  const reportNumber = formatReportNumber(job, text);
  const reference = joinDetails(job.property.name, reportNumber);
  const resultPages = flowSections(
    SECTION_FACTORIES.map(createSection => createSection(job, text)),
    {
      firstBlocks: [
        layOutTitleHeader(title, [
          reportNumber,
          formatIssueDate(job.completedAt, text),
        ]),
        layOutParties(job, images, text),
        layOutSummaryCards([job], text),
      ],
      header: layOutRunningHeader(title, reference),
      t,
    },
  );
  const photoHeader = layOutRunningHeader(
    t('report.document.photoRecord'),
    reference,
  );
  return [...resultPages, ...layOutPhotoPages(job, photoHeader, context)];
}
