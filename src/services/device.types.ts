export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  loadTokens(): Promise<AuthTokens | null>;
  saveTokens(tokens: AuthTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface PickedFile {
  /** Local address of the file, usable as an `<Image>` source. */
  uri: string;
  name: string;
  /** The value to append to a multipart `FormData` in order to upload the file. */
  formPart: Blob;
}

export type ImageSource = 'camera' | 'gallery';

export type ImagePickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' }
  | { status: 'unavailable' };

export interface ImagePicker {
  pickImage(source: ImageSource): Promise<ImagePickResult>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
}

export interface CsvFile {
  fileName: string;
  content: string;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface SharingService {
  /** Shares a message, which may contain a link. */
  shareText(message: string): Promise<void>;
  /** Writes `file` to the cache directory and shares it. */
  shareCsvFile(file: CsvFile): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): void;
}

export interface HapticsService {
  triggerLightImpact(): void;
}
