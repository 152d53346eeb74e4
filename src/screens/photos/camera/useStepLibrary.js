import {useImportLibraryPhotosMutation} from '../../../store/photosApi';
import {useLibraryPicker} from '../useLibraryPicker';

/** `importPhotos()` adds any number of library photos to `step`, and resolves their ids. */
export function useStepLibrary(jobId, step) {
  const {pickPhotos, isPicking} = useLibraryPicker();
  const [importLibraryPhotos] = useImportLibraryPhotosMutation();

  async function importPhotos() {
    const result = await pickPhotos({limit: 0}, photos =>
      importLibraryPhotos({jobId, step, photos}),
    );
    return result?.data ?? [];
  }

  return {importPhotos, isPicking};
}
