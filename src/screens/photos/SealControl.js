import {useNavigation} from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmProvider';
import {Field} from '../../components/Field';
import {useText} from '../../languages/useText';
import {useDeletePhotoMutation} from '../../store/photosApi';
import {SPACING} from '../../theme/metrics';
import {Thumbnail} from '../shared/Thumbnail';
import {useOwnerLibrary} from './useOwnerLibrary';

/** Picks, crops and removes the seal of a saved firm. Each change is saved at once. */
export function SealControl({firm}) {
  const {t} = useText();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const owner = {type: 'seal', id: firm.id};
  const {pickPhoto, isPicking} = useOwnerLibrary(owner);
  const [deletePhoto] = useDeletePhotoMutation();

  function openEditor() {
    navigation.navigate('PhotoEditor', {owner});
  }

  async function chooseSeal() {
    if (await pickPhoto()) {
      openEditor();
    }
  }

  async function removeSeal() {
    const isConfirmed = await confirm({
      title: t('photos.seal.removeTitle'),
      message: t('photos.seal.removeMessage'),
      confirmLabel: t('photos.seal.removeAction'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePhoto({owner});
    }
  }

  return (
    <Field
      label={t('photos.seal.title')}
      hint={t('photos.seal.hint')}
      isOptional>
      {firm.sealPath ? (
        <View style={styles.row}>
          <Thumbnail
            filePath={firm.sealPath}
            resizeMode="contain"
            style={styles.seal}
          />
          <View style={styles.actions}>
            <Button
              variant="outline"
              label={t('photos.seal.replace')}
              isBusy={isPicking}
              onPress={chooseSeal}
              style={styles.wideAction}
            />
            <Button
              variant="outline"
              label={t('photos.viewer.edit')}
              onPress={openEditor}
              style={styles.action}
            />
            <Button
              variant="dangerText"
              label={t('photos.seal.remove')}
              onPress={removeSeal}
              style={styles.action}
            />
          </View>
        </View>
      ) : (
        <Button
          variant="outline"
          icon={Stamp}
          label={t('photos.seal.choose')}
          isBusy={isPicking}
          onPress={chooseSeal}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  seal: {width: 104, height: 104},
  actions: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  wideAction: {width: '100%'},
  action: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});
