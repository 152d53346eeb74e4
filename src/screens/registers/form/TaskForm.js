import {useNavigation} from '@react-navigation/native';
import {createRegisterSchema} from '../../../domain/registerSchemas';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {
  useCreateRecordMutation,
  useReplaceRecordMutation,
  useUpdateRecordMutation,
} from '../../../store/registersApi';
import {FormLayout} from './FormLayout';
import {DEADLINE_TASKS} from './formValues';
import {useRegisterForm} from './useRegisterForm';

/** Runs a task of `DEADLINE_TASKS` for `record`, then shows the record that it saved. */
export function TaskForm({type, task, record}) {
  const {t} = useText();
  const navigation = useNavigation();
  const today = useToday();
  const [createRecord] = useCreateRecordMutation();
  const [replaceRecord] = useReplaceRecordMutation();
  const [updateRecord] = useUpdateRecordMutation();
  const {formName, operation, getValues} = DEADLINE_TASKS[task];
  const state = useRegisterForm({
    formName,
    schema: createRegisterSchema(type, today),
    initialValues: getValues(record, today),
  });

  const {id} = record;
  const operations = {
    create: fields => createRecord({type, fields}),
    replace: fields => replaceRecord({type, id, fields}),
    update: changes => updateRecord({type, id, changes}),
  };

  async function saveTask(fields) {
    const {data: created, error} = await operations[operation](fields);
    if (!error) {
      state.closeForm(() =>
        navigation.popTo('RecordDetail', {type, id: created?.id ?? id}),
      );
    }
  }

  return (
    <FormLayout
      state={state}
      title={t(`registers.tasks.${task}`)}
      subtitle={record.name}
      note={t(`registers.taskNotes.${task}`)}
      onSave={saveTask}
    />
  );
}
