import {createSeverityCell} from './content/findingSections';
import {
  layOutParties,
  layOutRunningHeader,
  layOutTitleHeader,
} from './content/headers';
import {
  formatIssueDate,
  formatReportNumber,
  formatSpecification,
} from './content/labels';
import {
  layOutSummaryCards,
  summarizeChlorine,
  summarizeDefects,
} from './content/summary';
import {createFactSection} from './content/workSections';
import {layOutJobPages} from './jobPages';
import {flowSections} from './layout/flowSections';

function createVisitSection(jobs, latestJob, {t, formatDate, joinList}) {
  const {property, workDate} = latestJob;
  const supervisorNames = new Set(jobs.map(job => job.supervisor.name));
  return createFactSection(t('report.document.work'), [
    [t('report.document.property'), property.name],
    [t('report.document.location'), property.location],
    [t('report.document.workDate'), formatDate(workDate, 'document')],
    [t('terms.role.supervisor'), joinList([...supervisorNames])],
  ]);
}

function createSummaryCell({phrases, isAlert}) {
  return {text: phrases.join('\n'), isAlert};
}

function createTankSection(jobs, pageNumbers, text) {
  const {t, formatTank} = text;
  return {
    title: t('report.document.tanksInReport'),
    columnWidths: [150, 140, 120, 118, 118, 56],
    headings: [
      t('report.document.tank'),
      t('report.document.specification'),
      t('terms.waterField.chlorineMgL'),
      t('report.document.defects'),
      t('report.document.reportNumber'),
      t('report.document.page'),
    ],
    rows: jobs.map((job, index) => [
      {text: formatTank(job.tank), style: 'strong'},
      {text: formatSpecification(job.tank, text)},
      createSummaryCell(summarizeChlorine([job], text)),
      createSummaryCell(summarizeDefects([job], text)),
      {text: formatReportNumber(job, text)},
      {text: String(pageNumbers[index] ?? '')},
    ]),
  };
}

function createVisitDefectSection(jobs, text) {
  const {t, formatTank} = text;
  return {
    title: t('report.document.defects'),
    columnWidths: [150, 440, 112],
    headings: [
      t('report.document.tank'),
      t('report.document.description'),
      t('report.document.severity'),
    ],
    rows: jobs.flatMap(({tank, defects}) =>
      defects.map(({description, severity}) => [
        {text: formatTank(tank)},
        {text: description},
        createSeverityCell(severity, text),
      ]),
    ),
  };
}

function layOutSummaryPages(jobs, pageNumbers, {images, text}) {
  const {t} = text;
  const title = t('report.document.visitTitle');
  // The snapshots can differ, and the last one has the newest names.
  const latestJob = jobs.reduce((latest, job) =>
    job.completedAt > latest.completedAt ? job : latest,
  );
  const details = [
    t('report.tankCount', {count: jobs.length}),
    formatIssueDate(latestJob.completedAt, text),
  ];
  return flowSections(
    [
      createVisitSection(jobs, latestJob, text),
      createTankSection(jobs, pageNumbers, text),
      createVisitDefectSection(jobs, text),
    ].filter(section => section.rows.length > 0),
    {
      firstBlocks: [
        layOutTitleHeader(title, details),
        layOutParties(latestJob, images, text),
        layOutSummaryCards(jobs, text),
      ],
      header: layOutRunningHeader(title, latestJob.property.name),
      t,
    },
  );
}

/** Returns a summary of the jobs of one visit, then the pages of each job. */
export function layOutVisitPages(jobs, context) {
  const pagesByJob = jobs.map(job => layOutJobPages(job, context));
  // The summary cites page numbers that depend on its own length.
  const summaryPageCount = layOutSummaryPages(jobs, [], context).length;
  const pageNumbers = jobs.map(
    (job, index) =>
      summaryPageCount + pagesByJob.slice(0, index).flat().length + 1,
  );
  return [
    ...layOutSummaryPages(jobs, pageNumbers, context),
    ...pagesByJob.flat(),
  ];
}
