import {useEffect, useState} from 'react';
import {useAdapters, useServices} from './AppContext';

/**
 * Returns the URI of a stored photo's thumbnail: `undefined` while it loads, and
 * `null` when the file is missing or unreadable.
 */
export function useThumbnailUri(filePath) {
  const {fileSystem} = useAdapters();
  const {photoStore} = useServices();
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (filePath) {
      photoStore
        .getResizedPath(filePath, 'thumbnail')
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
  }, [filePath, fileSystem, photoStore]);

  return filePath && loaded?.filePath === filePath ? loaded.uri : undefined;
}
