import {useState} from 'react';
import {Card} from '../../../components/Card';
import {SelectField} from '../../../components/SelectField';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {DateField} from '../../shared/DateField';
import {RecordPicker} from '../../shared/RecordPicker';
import {JobTimeFields} from './JobTimeFields';

/** The editable date, times and crew. Names are the job's own copies, so deleted workers still show. */
export function JobDetails({job}) {
  const {t, joinList} = useText();
  const entries = useJobEntries(job.id);
  const [openRole, setOpenRole] = useState(null);
  const pickerProps = {type: 'worker', onClose: () => setOpenRole(null)};
  const supervisorIds = [job.supervisor.workerId];
  return (
    <Card>
      <DateField
        label={t('jobs.details.workDate')}
        value={job.workDate}
        onChange={workDate => entries.setWorkDate({workDate})}
      />
      <JobTimeFields key={job.workDate} job={job} />
      <SelectField
        label={t('terms.role.supervisor')}
        valueText={job.supervisor.name}
        onPress={() => setOpenRole('supervisor')}
      />
      <SelectField
        label={t('jobs.details.workers')}
        valueText={joinList(job.workers.map(({name}) => name))}
        onPress={() => setOpenRole('worker')}
        onClear={() => entries.clearWorkers()}
      />
      <RecordPicker
        {...pickerProps}
        title={t('terms.role.supervisor')}
        defaults={{role: 'supervisor'}}
        isOpen={openRole === 'supervisor'}
        selectedIds={supervisorIds}
        onSelect={workerId => entries.setSupervisor({workerId})}
      />
      <RecordPicker
        {...pickerProps}
        title={t('jobs.details.workers')}
        defaults={{role: 'worker'}}
        isOpen={openRole === 'worker'}
        isMultiple
        excludedIds={supervisorIds}
        selectedIds={job.workers.map(({workerId}) => workerId)}
        onSelect={workerId => entries.toggleWorker({workerId})}
      />
    </Card>
  );
}
