import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker, PickedFile } from '../device.types';
import { createPickedFile } from './pickedFile';

// Android's file providers often label a CSV file as plain text or as an Excel workbook.
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();

async function pickAndCopyFile(): Promise<PickedFile> {
  const [document] = await pick({ type: CSV_TYPES });
  const name = document.name ?? 'orders.csv';
  // The picked address is temporary, and the file is uploaded again after a column mapping.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${name} to the cache directory failed: ${copy.copyError}`);
  }
  return createPickedFile({ uri: copy.localUri, name, type: 'text/csv' });
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickCsvFile() {
    try {
      return await pickAndCopyFile();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
