import {useState} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useText} from '../../languages/useText';
import {useListVisitJobsQuery} from '../../store/jobsApi';
import {ReportBody} from './ReportBody';
import {ReportFooter} from './ReportFooter';
import {ReportScopePicker} from './ReportScopePicker';
import {useReport} from './useReport';

export function ReportPreviewScreen({route}) {
  const {jobId} = route.params;
  const {t, formatJobTank, joinDetails} = useText();
  const {data: visitJobs = []} = useListVisitJobsQuery(jobId);
  const [isVisit, setIsVisit] = useState(false);
  const report = useReport({jobId, isVisit});
  const job = visitJobs.find(each => each.id === jobId);
  const subtitle =
    job && joinDetails(job.propertyName, !isVisit && formatJobTank(job));

  return (
    <Screen
      header={<Header title={t('report.preview.title')} subtitle={subtitle} />}
      footer={
        report.status === 'done' && (
          <ReportFooter
            result={report.result}
            onRegenerate={report.generateReport}
          />
        )
      }>
      <ReportScopePicker
        visitJobs={visitJobs}
        isVisit={isVisit}
        onChange={setIsVisit}
      />
      <ReportBody report={report} />
    </Screen>
  );
}
