import type { PickedFile } from '../device.types';

interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export function createPickedFile(file: LocalFile): PickedFile {
  // React Native's FormData streams a `{uri, name, type}` object where a browser takes a Blob.
  return { uri: file.uri, name: file.name, formPart: file as unknown as Blob };
}
