import {
  REQUIRED_TRAINING_MINUTES,
  sumTrainingMinutes,
  toHours,
} from '../../../domain/training';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {useListRecordsQuery} from '../../../store/registersApi';
import {AddButton} from '../AddButton';
import {DetailLayout} from './DetailLayout';
import {DueCard} from './DueCard';
import {TaskButton} from './TaskButton';
import {useLogList} from './useLogList';
import {WORKER_TASKS, WorkerTaskRows} from './WorkerTaskRows';

export function useWorkerQueries(workerId) {
  return {
    trainings: useListRecordsQuery({type: 'training', where: {workerId}}),
  };
}

function TrainingCard({deadline}) {
  const {t, formatDate} = useText();
  const {trainingMinutes, dueOn} = deadline;
  return (
    <DueCard
      deadline={deadline}
      label={t('registers.worker.trainingLabel')}
      value={t('registers.worker.hoursOfSeven', {
        hours: toHours(trainingMinutes),
      })}
      fraction={trainingMinutes / REQUIRED_TRAINING_MINUTES}
      note={
        dueOn
          ? t('registers.worker.coveredUntil', {date: formatDate(dueOn)})
          : t('registers.worker.trainingRule')
      }
    />
  );
}

/** `deadlineType` names the deadline that the user came for; it chooses the docked action. */
export function WorkerDetail({
  record: worker,
  trainings,
  deadlines,
  deadlineType,
}) {
  const {t, formatDate, joinDetails} = useText();
  const today = useToday();
  const training = deadlines.find(each => each.deadlineType === 'training');
  const nextDeadline =
    deadlines.find(each => each.deadlineType === deadlineType) ??
    deadlines.find(each => each.urgency !== 'later');
  const task = WORKER_TASKS[nextDeadline?.deadlineType];

  const list = useLogList('training', trainings, entry => {
    const isCounted = sumTrainingMinutes([entry], today) > 0;
    return {
      title: entry.topic ?? t('registers.worker.untitledTraining'),
      subtitle: joinDetails(
        formatDate(entry.date),
        !isCounted && t('registers.worker.notCounted'),
      ),
      tone: isCounted ? 'accent' : 'neutral',
      badge: {label: t('registers.worker.hours', {hours: entry.hours})},
    };
  });
  const renderAddTraining = variant => (
    <AddButton
      type="training"
      defaults={{workerId: worker.id}}
      variant={variant}
    />
  );

  return (
    <DetailLayout
      type="worker"
      record={worker}
      subtitle={t(`terms.role.${worker.role}`)}
      list={list}
      action={
        task ? (
          <TaskButton type="worker" record={worker} task={task} />
        ) : (
          renderAddTraining('primary')
        )
      }>
      {training && <TrainingCard deadline={training} />}
      {task && renderAddTraining('secondary')}
      <WorkerTaskRows worker={worker} deadlines={deadlines} />
    </DetailLayout>
  );
}
