import { addByteOrderMark } from '../../src/services/csv';
import type {
  ClipboardService,
  DocumentPicker,
  ImagePicker,
  PickedFile,
  SharingService,
  TokenStorage,
} from '../../src/services/device.types';
import { TOKEN_STORAGE_KEY } from './storageKeys';

export const browserTokenStorage: TokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKEN_STORAGE_KEY) ?? 'null'),
  saveTokens: async tokens => localStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files![0];
      const uri = URL.createObjectURL(file);
      resolve({ uri, name: file.name, formPart: file });
    };
    input.click();
  });
}

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const file = await pickFile('image/*');
    return file ? { status: 'picked', file } : { status: 'cancelled' };
  },
};

export const browserDocumentPicker: DocumentPicker = {
  pickCsvFile: () => pickFile('.csv,text/csv'),
};

export const browserClipboard: ClipboardService = {
  copyText: text => void navigator.clipboard.writeText(text),
};

/** In place of a share sheet, text goes to the clipboard and a file is downloaded. */
export const browserSharing: SharingService = {
  shareText: message => navigator.clipboard.writeText(message),
  async shareCsvFile({ fileName, content }) {
    const href = URL.createObjectURL(new Blob([addByteOrderMark(content)], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
