import Share from 'react-native-share';

import {convertPathToUri} from './filePaths';

export const share = {
  async shareFile({path, mimeType, title}) {
    const {success} = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    });
    return success;
  },
};
