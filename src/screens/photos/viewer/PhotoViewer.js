import {useNavigation} from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Crop from 'lucide-react-native/icons/crop';
import Trash from 'lucide-react-native/icons/trash';
import {Image, StyleSheet, View} from 'react-native';
import {useConfirm} from '../../../components/ConfirmProvider';
import {Header} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import {usePhotoUri} from '../../../hooks/usePhotoUri';
import {useText} from '../../../languages/useText';
import {useDeletePhotoMutation} from '../../../store/photosApi';
import {PHOTO_COLORS} from '../../../theme/palettes';
import {MissingPhoto} from '../MissingPhoto';
import {ToolButton, ToolRow} from '../ToolButton';

function PhotoTools({owner, isEditable, onMove, onDeleted}) {
  const {t} = useText();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const [deletePhoto] = useDeletePhotoMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('photos.viewer.deleteTitle'),
      message: t('photos.viewer.deleteMessage'),
      confirmLabel: t('photos.viewer.deleteAction'),
      isDestructive: true,
    });
    if (isConfirmed && !(await deletePhoto({owner})).error) {
      onDeleted();
    }
  }

  return (
    <ToolRow>
      <ToolButton
        icon={Crop}
        label={t('photos.viewer.edit')}
        isDisabled={!isEditable}
        onPress={() => navigation.navigate('PhotoEditor', {owner})}
      />
      {onMove && (
        <ToolButton
          icon={ArrowRightLeft}
          label={t('photos.viewer.move')}
          onPress={onMove}
        />
      )}
      <ToolButton
        icon={Trash}
        color="danger"
        label={t('common.delete')}
        onPress={confirmDeletion}
      />
    </ToolRow>
  );
}

/** One photo with its tools, which a completed job hides. `children` sit below the photo. */
export function PhotoViewer({
  job,
  owner,
  photo,
  title,
  primaryAction,
  onMove,
  onDeleted,
  children,
}) {
  const {formatTimestamp} = useText();
  const uri = usePhotoUri(photo?.filePath);
  const footer = job.status !== 'completed' && (
    <>
      <PhotoTools
        owner={owner}
        isEditable={uri !== null}
        onMove={onMove}
        onDeleted={onDeleted}
      />
      {primaryAction}
    </>
  );
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={photo && formatTimestamp(photo.takenAt)}
        />
      }
      footer={footer}>
      <View style={styles.stage}>
        {uri && (
          <Image
            accessible
            role="img"
            aria-label={title}
            source={{uri}}
            resizeMode="contain"
            style={styles.image}
          />
        )}
        {uri === null && <MissingPhoto />}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: PHOTO_COLORS.background,
  },
  image: {width: '100%', height: '100%'},
});
