import {useSetLibraryPhotoMutation} from '../../store/photosApi';
import {useLibraryPicker} from './useLibraryPicker';

/** `pickPhoto()` replaces the photo of `owner` from the library, and resolves whether it did. */
export function useOwnerLibrary(owner) {
  const {pickPhotos, isPicking} = useLibraryPicker();
  const [setLibraryPhoto] = useSetLibraryPhotoMutation();

  async function pickPhoto() {
    const result = await pickPhotos({limit: 1}, ([photo]) =>
      setLibraryPhoto({owner, photo}),
    );
    return Boolean(result?.data);
  }

  return {pickPhoto, isPicking};
}
