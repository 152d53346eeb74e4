import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {showSuccessToast} from '../../../components/Toasts';
import {useText} from '../../../languages/useText';
import {
  useDeleteRecordMutation,
  useSetArchivedMutation,
} from '../../../store/registersApi';
import {DeleteSheet} from './DeleteSheet';

/** Archive and Delete, at the end of every detail screen. */
export function RemovalActions({type, record, name}) {
  const {t} = useText();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [setArchived] = useSetArchivedMutation();
  const [deleteRecord, {isLoading: isDeleting}] = useDeleteRecordMutation();
  const {id, archivedAt} = record;

  function archiveRecord() {
    setIsSheetOpen(false);
    setArchived({type, id, isArchived: true});
  }

  async function deleteAndClose() {
    setIsSheetOpen(false);
    const {error} = await deleteRecord({type, id});
    if (!error) {
      showSuccessToast(t('registers.deletion.done', {name}));
      // The user can have left during a long deletion.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <View style={styles.actions}>
      {!archivedAt && (
        <Button
          variant="text"
          icon={Archive}
          label={t('registers.archive')}
          onPress={archiveRecord}
        />
      )}
      <Button
        variant="dangerText"
        icon={Trash}
        label={t('common.delete')}
        isBusy={isDeleting}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeleteSheet
          type={type}
          id={id}
          name={name}
          onDelete={deleteAndClose}
          onArchive={archivedAt ? undefined : archiveRecord}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
