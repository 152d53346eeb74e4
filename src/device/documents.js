import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {convertPathToUri, convertUriToPath, createCachePath} from './filePaths';
import {fileSystem} from './fileSystem';

// The copy gets a directory of its own. The picked name is not used in the
// path, because it may hold characters that the file APIs misread.
const LOCAL_COPY_NAME = 'picked-file';

async function resolveCancellationTo(value, promise) {
  try {
    return await promise;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return value;
    }
    throw error;
  }
}

async function pickAndCopyFile() {
  const [{uri, name}] = await pick({mode: 'import'});
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  return {
    path,
    name: name ?? LOCAL_COPY_NAME,
    byteSize: await fileSystem.getFileSize(path),
  };
}

async function openSaveDialog({path, fileName, mimeType}) {
  const [{error}] = await saveDocuments({
    sourceUris: [convertPathToUri(path)],
    fileName,
    mimeType,
    copy: true,
  });
  if (error) {
    throw new Error(`saveDocuments failed for ${path}: ${error}`);
  }
  return true;
}

// iOS ignores `fileName` and proposes the source's own name. Its file system
// clones on copy, so the renamed copy takes no space.
async function saveRenamedCopy({path, fileName, mimeType}) {
  const directory = createCachePath('export');
  const copyPath = `${directory}/${fileName}`;
  try {
    await fileSystem.makeDirectory(directory);
    await fileSystem.copyFile(path, copyPath);
    return await openSaveDialog({path: copyPath, fileName, mimeType});
  } finally {
    await fileSystem.deletePath(directory);
  }
}

export const documents = {
  pickFile: () => resolveCancellationTo(null, pickAndCopyFile()),

  saveFile(options) {
    const saveDocument =
      Platform.OS === 'ios' ? saveRenamedCopy : openSaveDialog;
    return resolveCancellationTo(false, saveDocument(options));
  },
};
