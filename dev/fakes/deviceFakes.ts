import type {
  AuthTokens,
  ClipboardService,
  CsvFile,
  DocumentPicker,
  HapticsService,
  ImagePicker,
  ImagePickResult,
  PickedFile,
  SharingService,
  TokenStorage,
} from '../../src/services/device.types';

export class FakeTokenStorage implements TokenStorage {
  constructor(public tokens: AuthTokens | null = null) {}

  async loadTokens(): Promise<AuthTokens | null> {
    return this.tokens;
  }

  async saveTokens(tokens: AuthTokens): Promise<void> {
    this.tokens = tokens;
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
  }
}

export function createPickedFile(name: string, mimeType: string, content: string): PickedFile {
  const formPart = new Blob([content], { type: mimeType } as BlobOptions);
  return { uri: `file:///cache/${name}`, name, formPart };
}

export class FakeImagePicker implements ImagePicker {
  nextResult: ImagePickResult = { status: 'cancelled' };

  async pickImage(): Promise<ImagePickResult> {
    return this.nextResult;
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  nextFile: PickedFile | null = null;

  async pickCsvFile(): Promise<PickedFile | null> {
    return this.nextFile;
  }
}

export class FakeSharingService implements SharingService {
  readonly sharedMessages: string[] = [];
  readonly sharedFiles: CsvFile[] = [];

  async shareText(message: string): Promise<void> {
    this.sharedMessages.push(message);
  }

  async shareCsvFile(file: CsvFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}

export class FakeClipboardService implements ClipboardService {
  text: string | null = null;

  copyText(text: string): void {
    this.text = text;
  }
}

export class FakeHapticsService implements HapticsService {
  triggerLightImpact(): void {}
}
