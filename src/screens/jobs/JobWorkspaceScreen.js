import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {DoubleTapGuard} from '../../components/DoubleTapGuard';
import {Header} from '../../components/Header';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {reviewJob} from '../../domain/jobReview';
import {useText} from '../../languages/useText';
import {useGetJobQuery, useListVisitJobsQuery} from '../../store/jobsApi';
import {StepsSegment} from '../photos/StepsSegment';
import {useShots} from '../photos/useShots';
import {ChemicalsSegment} from './chemicals/ChemicalsSegment';
import {CompletedActions} from './finish/CompletedActions';
import {FinishSegment} from './finish/FinishSegment';
import {InspectionSegment} from './inspection/InspectionSegment';
import {SafetySegment} from './safety/SafetySegment';
import {WaterSegment} from './water/WaterSegment';
import {SegmentTabs} from './workspace/SegmentTabs';
import {WorkspaceAction} from './workspace/WorkspaceAction';
import {WorkspaceHeader} from './workspace/WorkspaceHeader';

const SEGMENT_BODIES = {
  safety: SafetySegment,
  steps: StepsSegment,
  chemicals: ChemicalsSegment,
  water: WaterSegment,
  inspection: InspectionSegment,
  finish: FinishSegment,
};

function Workspace({job, params}) {
  const navigation = useNavigation();
  const isCompleted = job.status === 'completed';
  const [initialSegment] = useState(isCompleted ? 'finish' : 'safety');
  const {data: visitJobs = []} = useListVisitJobsQuery(job.id);
  const segment = params.segment ?? initialSegment;
  const {photos} = useShots(job);
  const findings = reviewJob({...job, photos});
  const Body = SEGMENT_BODIES[segment];

  /** `owner` is the entry to open there, such as a sampling point. */
  const selectSegment = (nextSegment, owner) =>
    navigation.setParams({segment: nextSegment, owner});
  const selectJob = (jobId, nextSegment) =>
    navigation.setParams({jobId, segment: nextSegment, owner: undefined});

  const header = (
    <>
      <WorkspaceHeader
        job={job}
        visitJobs={visitJobs}
        onSelectJob={jobId => selectJob(jobId, segment)}
      />
      <SegmentTabs
        findings={findings}
        isCompleted={isCompleted}
        segment={segment}
        onSelect={selectSegment}
      />
    </>
  );
  const action = isCompleted ? (
    <CompletedActions job={job} visitJobs={visitJobs} onSelectJob={selectJob} />
  ) : (
    <WorkspaceAction
      job={job}
      findings={findings}
      segment={segment}
      onSelectSegment={selectSegment}
    />
  );
  const footer = (
    <DoubleTapGuard contentKey={`${segment}.${isCompleted}`}>
      {action}
    </DoubleTapGuard>
  );
  return (
    <Screen header={header} footer={footer}>
      <Body
        key={job.revision}
        job={job}
        findings={findings}
        isReadOnly={isCompleted}
        initialOwner={params.owner}
        onSelectSegment={selectSegment}
      />
    </Screen>
  );
}

function WorkspaceLoader({params}) {
  const {t} = useText();
  const jobQuery = useGetJobQuery(params.jobId);
  return jobQuery.data ? (
    <Workspace job={jobQuery.data} params={params} />
  ) : (
    <Screen header={<Header title={t('jobs.workspaceTitle')} />}>
      <QueryView query={jobQuery} />
    </Screen>
  );
}

export function JobWorkspaceScreen({route: {params}}) {
  // The key flushes pending text into its own job when the visit switches tanks.
  return <WorkspaceLoader key={params.jobId} params={params} />;
}
