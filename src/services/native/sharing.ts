import { CachesDirectoryPath, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import { addByteOrderMark } from '../csv';
import type { SharingService } from '../device.types';

export const nativeSharing: SharingService = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareCsvFile({ fileName, content }) {
    // react-native-share's FileProvider exposes the cache directory, and the path becomes a URL.
    const path = `${CachesDirectoryPath}/${fileName.replace(/[^\w.-]+/g, '-')}`;
    await writeFile(path, addByteOrderMark(content), 'utf8');
    await Share.open({ url: `file://${path}`, type: 'text/csv', failOnCancel: false });
  },
};
