import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../components/ListRow';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {useText} from '../../languages/useText';
import {JOB_STATUS_TONES} from '../../theme/palettes';
import {Thumbnail} from './Thumbnail';

/** Opens the job of a summary. The default texts name its property, tank and date. */
export function JobRow({job, title = job.propertyName, subtitle}) {
  const {t, formatDate, formatJobTank, joinDetails} = useText();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      leading={!isNarrow && <Thumbnail filePath={job.coverPath} />}
      title={title}
      subtitle={
        subtitle ?? joinDetails(formatJobTank(job), formatDate(job.workDate))
      }
      badge={{
        label: t(`terms.jobStatus.${job.status}`),
        tone: JOB_STATUS_TONES[job.status],
      }}
      onPress={() => navigation.navigate('JobWorkspace', {jobId: job.id})}
    />
  );
}
