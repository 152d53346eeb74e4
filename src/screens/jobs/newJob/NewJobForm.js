import {valibotResolver} from '@hookform/resolvers/valibot';
import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useForm, useWatch} from 'react-hook-form';
import {Button} from '../../../components/Button';
import {Screen, ScrollBody} from '../../../components/Screen';
import {SectionTitle} from '../../../components/SectionTitle';
import {DISINFECTION_STAGES} from '../../../domain/enums';
import {NEW_JOBS_SCHEMA} from '../../../domain/jobSchemas';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {useCreateJobsMutation} from '../../../store/jobsApi';
import {DateField} from '../../shared/DateField';
import {FormField} from '../../shared/FormField';
import {RecordField} from '../../shared/RecordPicker';
import {DisinfectantField} from './DisinfectantField';
import {TanksField} from './TanksField';

export function NewJobForm({header, tankId, proposal}) {
  const {t} = useText();
  const navigation = useNavigation();
  const today = useToday();
  const [createJobs, {isSuccess}] = useCreateJobsMutation();
  const {control, handleSubmit, formState, getValues, setValue} = useForm({
    resolver: valibotResolver(NEW_JOBS_SCHEMA),
    defaultValues: {
      tankIds: tankId ? [tankId] : [],
      workDate: today,
      ...proposal.fields,
    },
  });
  const [tankIds, supervisorId] = useWatch({
    control,
    name: ['tankIds', 'supervisorId'],
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function openJob(jobId) {
    allowLeaving();
    navigation.replace('JobWorkspace', {jobId});
  }

  async function submitJobs(fields) {
    const {data: jobIds} = await createJobs(fields);
    if (jobIds) {
      openJob(jobIds[0]);
    }
  }

  // One lot usually serves both stages, so a choice also fills a blank stage.
  function selectDisinfectant(selectedStage, chemicalId) {
    for (const stage of DISINFECTION_STAGES) {
      const name = `chemicalIds.${stage}`;
      if (stage === selectedStage || !getValues(name)) {
        setValue(name, chemicalId, {shouldDirty: true});
      }
    }
  }

  const footer = (
    <Button
      label={
        tankIds.length > 1
          ? t('jobs.newJob.createVisit', {count: tankIds.length})
          : t('jobs.newJob.create')
      }
      trailingIcon={ArrowRight}
      isBusy={formState.isSubmitting || isSuccess}
      onPress={handleSubmit(submitJobs)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <FormField
          control={control}
          name="tankIds"
          component={TanksField}
          onOpenJob={openJob}
        />
        <FormField
          control={control}
          name="workDate"
          component={DateField}
          label={t('jobs.details.workDate')}
        />
        <SectionTitle>{t('jobs.newJob.crew')}</SectionTitle>
        <FormField
          control={control}
          name="supervisorId"
          component={RecordField}
          type="worker"
          defaults={{role: 'supervisor'}}
          label={t('terms.role.supervisor')}
        />
        <FormField
          control={control}
          name="workerIds"
          component={RecordField}
          type="worker"
          defaults={{role: 'worker'}}
          excludedIds={[supervisorId]}
          isMultiple
          isOptional
          label={t('jobs.details.workers')}
        />
        <SectionTitle>{t('terms.chemicalKind.disinfectant')}</SectionTitle>
        {DISINFECTION_STAGES.map(stage => (
          <FormField
            key={stage}
            control={control}
            name={`chemicalIds.${stage}`}
            component={DisinfectantField}
            onChange={chemicalId => selectDisinfectant(stage, chemicalId)}
            label={t(`terms.stage.${stage}`)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
