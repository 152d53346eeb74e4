import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';

import {convertUriToPath} from './filePaths';

// iOS: includeExtra would request access to the whole library, and
// 'compatible' converts HEIC to a JPEG that keeps its EXIF data.
const IOS_OPTIONS = {
  includeExtra: false,
  assetRepresentationMode: 'compatible',
};

// Android: converting HEIC drops the EXIF data, so the file stays as it is and
// includeExtra supplies its time.
const ANDROID_OPTIONS = {
  includeExtra: true,
  assetRepresentationMode: 'current',
};

export const photoLibrary = {
  async pickPhotos({limit}) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      ...(Platform.OS === 'ios' ? IOS_OPTIONS : ANDROID_OPTIONS),
    });
    if (response.didCancel) {
      return [];
    }
    if (response.errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    return response.assets.map(asset => ({
      path: convertUriToPath(asset.uri),
      timestamp: asset.timestamp ?? null,
    }));
  },
};
