import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardService } from '../device.types';

export const nativeClipboard: ClipboardService = {
  copyText: text => Clipboard.setString(text),
};
