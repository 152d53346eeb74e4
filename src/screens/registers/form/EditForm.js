import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmProvider';
import {createRegisterSchema} from '../../../domain/registerSchemas';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {
  useDeleteRecordMutation,
  useUpdateRecordMutation,
} from '../../../store/registersApi';
import {FormLayout} from './FormLayout';
import {LOG_OWNERS, useLogOwnerName} from './useLogOwnerName';
import {useRegisterForm} from './useRegisterForm';

/** A log entry has no detail screen, so its form also deletes it. */
export function EditForm({type, record}) {
  const {t} = useText();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const [updateRecord] = useUpdateRecordMutation();
  const [deleteRecord] = useDeleteRecordMutation();
  const subtitle = useLogOwnerName(type, record);
  const state = useRegisterForm({
    formName: type,
    schema: createRegisterSchema(type, today),
    initialValues: record,
  });

  function closeUnlessFailed({error}) {
    if (!error) {
      state.closeForm(navigation.goBack);
    }
  }

  async function saveChanges(changes) {
    closeUnlessFailed(await updateRecord({type, id: record.id, changes}));
  }

  async function deleteEntry() {
    const isConfirmed = await confirm({
      title: t('registers.deleteEntryTitle'),
      message: t('registers.deleteEntryMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      closeUnlessFailed(await deleteRecord({type, id: record.id}));
    }
  }

  return (
    <FormLayout
      state={state}
      title={t(`registers.edit.${type}`)}
      subtitle={subtitle}
      onSave={saveChanges}>
      {type in LOG_OWNERS && (
        <Button
          variant="dangerText"
          icon={Trash}
          label={t('registers.deleteEntry')}
          onPress={deleteEntry}
        />
      )}
    </FormLayout>
  );
}
