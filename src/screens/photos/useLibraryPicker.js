import {useState} from 'react';
import {showErrorToast} from '../../components/Toasts';
import {useServices} from '../../hooks/AppContext';
import {useText} from '../../languages/useText';

/**
 * `pickPhotos({limit}, save)` opens the library and resolves `save(photos)`, or
 * null after a cancel or a picker error. The picker runs outside any mutation,
 * because an open mutation delays every refetch.
 */
export function useLibraryPicker() {
  const {formatError} = useText();
  const {photoSources} = useServices();
  const [isPicking, setIsPicking] = useState(false);

  async function pickPhotos(options, save) {
    setIsPicking(true);
    try {
      return await photoSources.saveLibraryPhotos(options, save);
    } catch (error) {
      showErrorToast(formatError(error));
      return null;
    } finally {
      setIsPicking(false);
    }
  }

  return {pickPhotos, isPicking};
}
