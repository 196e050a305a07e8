import FileSystem from 'react-native-fs';
import NativeShare from 'react-native-share';

import type { Share } from '../fileSharing';

// On Android, react-native-share's FileProvider serves the cache directory, and not app storage.
const SHARE_DIRECTORY = `${FileSystem.CachesDirectoryPath}/share`;
// Keeps a name of 3-byte characters under the file system's 255 bytes.
const MAX_NAME_LENGTH = 80;

export const share: Share = {
  async shareFile({ uri, fileName, mimeType }) {
    // The recipient reads the file after the sheet closes, so a copy stays until the next share.
    if (await FileSystem.exists(SHARE_DIRECTORY)) {
      await FileSystem.unlink(SHARE_DIRECTORY);
    }
    await FileSystem.mkdir(SHARE_DIRECTORY);
    const safeName = fileName.slice(-MAX_NAME_LENGTH).replace(/[\\/:*?"<>|#%\ud800-\udfff]/g, '_');
    const path = `${SHARE_DIRECTORY}/${safeName}`;
    await FileSystem.copyFile(uri.replace(/^file:\/\//, ''), path);
    await NativeShare.open({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
