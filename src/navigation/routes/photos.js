import {CameraScreen} from '../../screens/photos/CameraScreen';
import {DefectPhotoScreen} from '../../screens/photos/DefectPhotoScreen';
import {PhotoEditorScreen} from '../../screens/photos/PhotoEditorScreen';
import {StepPhotosScreen} from '../../screens/photos/StepPhotosScreen';

export const PHOTOS_ROUTES = {
  Camera: CameraScreen,
  StepPhotos: StepPhotosScreen,
  DefectPhoto: DefectPhotoScreen,
  PhotoEditor: PhotoEditorScreen,
};
