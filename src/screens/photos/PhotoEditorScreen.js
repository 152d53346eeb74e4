import Check from 'lucide-react-native/icons/check';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useLayoutEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {FULL_CROP, isFullCrop, rotateCrop} from '../../domain/crop';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {usePhotoUri} from '../../hooks/usePhotoUri';
import {useText} from '../../languages/useText';
import {useEditPhotoMutation, useGetPhotoQuery} from '../../store/photosApi';
import {DarkTheme} from './DarkTheme';
import {CropStage} from './editor/CropStage';
import {MissingPhoto} from './MissingPhoto';
import {ToolButton, ToolRow} from './ToolButton';

const NO_EDIT = {crop: FULL_CROP, rotation: 0};

/** Crops and rotates the photo of `owner`. The photo is already saved, so leaving keeps it. */
export function PhotoEditorScreen({navigation, route}) {
  const {t} = useText();
  const {owner} = route.params;
  const query = useGetPhotoQuery(owner, {refetchOnMountOrArgChange: true});
  const uri = usePhotoUri(query.data?.filePath);
  const [editPhoto, {isLoading}] = useEditPhotoMutation();
  const [{crop, rotation}, setEdit] = useState(NO_EDIT);
  const isChanged = rotation !== 0 || !isFullCrop(crop);
  const allowLeaving = useDiscardGuard(isChanged && !isLoading);

  // The swipe that goes back on iOS starts where the left handles are.
  useLayoutEffect(
    () => navigation.setOptions({gestureEnabled: false}),
    [navigation],
  );

  function rotatePhoto() {
    setEdit({crop: rotateCrop(crop, 90), rotation: (rotation + 90) % 360});
  }

  async function saveEdit() {
    const {error} = await editPhoto({owner, crop, rotation});
    if (!error && navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  const footer = (
    <>
      <ToolRow>
        <ToolButton
          icon={RotateCwSquare}
          label={t('photos.editor.rotate')}
          isDisabled={!uri || isLoading}
          onPress={rotatePhoto}
        />
        <ToolButton
          icon={Undo2}
          label={t('photos.editor.reset')}
          isDisabled={!isChanged || isLoading}
          onPress={() => setEdit(NO_EDIT)}
        />
      </ToolRow>
      <Button
        icon={Check}
        label={t(isChanged ? 'common.save' : 'photos.editor.keep')}
        isBusy={isLoading}
        onPress={isChanged ? saveEdit : navigation.goBack}
      />
    </>
  );

  return (
    <DarkTheme>
      <Screen
        header={
          <Header
            title={t('photos.editor.title')}
            subtitle={t('photos.editor.hint')}
          />
        }
        footer={footer}>
        <QueryView query={query}>
          {photo =>
            uri === null ? (
              <MissingPhoto />
            ) : (
              uri && (
                <CropStage
                  photo={photo}
                  uri={uri}
                  crop={crop}
                  rotation={rotation}
                  onChange={nextCrop => setEdit({crop: nextCrop, rotation})}
                />
              )
            )
          }
        </QueryView>
      </Screen>
    </DarkTheme>
  );
}
