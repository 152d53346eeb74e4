import Clock from 'lucide-react-native/icons/clock';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Notice} from '../../../components/Notice';
import {SectionTitle} from '../../../components/SectionTitle';
import {hasBlankTime} from '../../../domain/jobTimes';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {FailedShotsNotice} from '../../photos/FailedShotsNotice';
import {SegmentBody} from '../workspace/SegmentBody';
import {CompletedSummary} from './CompletedSummary';
import {DeleteJobButton} from './DeleteJobButton';
import {FindingList} from './FindingList';
import {JobDetails} from './JobDetails';

function JobReview({job, findings, onSelectSegment}) {
  const {t} = useText();
  const today = useToday();
  const count = findings.length;
  return (
    <>
      <View>
        <AppText role="heading" variant="title" style={styles.title}>
          {count > 0
            ? t('jobs.finish.title', {count})
            : t('jobs.finish.readyTitle')}
        </AppText>
        <AppText variant="secondary">
          {t(count > 0 ? 'jobs.finish.hint' : 'jobs.finish.readyHint')}
        </AppText>
      </View>
      {job.revision > 0 && (
        <Notice
          tone="warning"
          message={t('jobs.finish.correctionNotice', {
            reportNumber: job.reportNumber,
            revision: job.revision + 1,
          })}
        />
      )}
      {job.workDate > today && (
        <Notice tone="warning" message={t('errors.job_in_future')} />
      )}
      {hasBlankTime(job, today) && (
        <Notice
          tone="warning"
          icon={Clock}
          message={t('jobs.finish.blankTimes')}
        />
      )}
      <FailedShotsNotice job={job} />
      <FindingList findings={findings} onSelectSegment={onSelectSegment} />
      <SectionTitle>{t('jobs.details.title')}</SectionTitle>
      <JobDetails job={job} />
    </>
  );
}

export function FinishSegment({job, findings, isReadOnly, onSelectSegment}) {
  return (
    <SegmentBody>
      {isReadOnly ? (
        <CompletedSummary job={job} />
      ) : (
        <JobReview
          job={job}
          findings={findings}
          onSelectSegment={onSelectSegment}
        />
      )}
      <DeleteJobButton job={job} />
    </SegmentBody>
  );
}

const styles = StyleSheet.create({title: {fontSize: 22, lineHeight: 30}});
