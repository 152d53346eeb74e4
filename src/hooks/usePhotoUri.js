import {useEffect, useState} from 'react';
import {useAdapters, useServices} from './AppContext';

function getFullSizePath(photoStore, filePath) {
  return photoStore.getIntactPath(filePath);
}

// A full disk cannot hold a new thumbnail, but the photo can still be shown.
function getThumbnailPath(photoStore, filePath) {
  return photoStore
    .getResizedPath(filePath, 'thumbnail')
    .catch(() => getFullSizePath(photoStore, filePath));
}

function useStoredUri(filePath, getPath) {
  const {fileSystem} = useAdapters();
  const {photoStore} = useServices();
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (filePath) {
      getPath(photoStore, filePath)
        .catch(() => null)
        .then(
          path =>
            isCurrent &&
            setLoaded({filePath, uri: path && fileSystem.getFileUri(path)}),
        );
    }
    return () => {
      isCurrent = false;
    };
  }, [filePath, fileSystem, getPath, photoStore]);

  return filePath && loaded?.filePath === filePath ? loaded.uri : undefined;
}

/**
 * Returns the URI of a stored photo: `undefined` while it loads, and `null` when
 * the file is missing or unreadable.
 */
export function usePhotoUri(filePath) {
  return useStoredUri(filePath, getFullSizePath);
}

/** Like `usePhotoUri`, for the photo's thumbnail. */
export function useThumbnailUri(filePath) {
  return useStoredUri(filePath, getThumbnailPath);
}
