import { appendFile, CachesDirectoryPath, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import { addByteOrderMark } from '../csv';
import type { SharingService } from '../device.types';

export const LINES_PER_WRITE = 500;

/** react-native-fs encodes text in JavaScript, so one large write would freeze the app. */
async function writeInChunks(path: string, content: string): Promise<void> {
  const lines = content.split('\n');
  await writeFile(path, lines.slice(0, LINES_PER_WRITE).join('\n'), 'utf8');
  for (let start = LINES_PER_WRITE; start < lines.length; start += LINES_PER_WRITE) {
    await appendFile(path, `\n${lines.slice(start, start + LINES_PER_WRITE).join('\n')}`, 'utf8');
  }
}

export const nativeSharing: SharingService = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareCsvFile({ fileName, content }) {
    // react-native-share's FileProvider exposes the cache directory, and the path becomes a URL.
    const path = `${CachesDirectoryPath}/${fileName.replace(/[^\w.-]+/g, '-')}`;
    await writeInChunks(path, addByteOrderMark(content));
    await Share.open({ url: `file://${path}`, type: 'text/csv', failOnCancel: false });
  },
};
