import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { ImagePicker, ImagePickResult } from '../device.types';
import { createPickedFile } from './pickedFile';

const PHOTO_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  // Converts HEIC, which the server does not read, to JPEG.
  assetRepresentationMode: 'compatible',
};

function convertResponse({ didCancel, errorCode, assets }: ImagePickerResponse): ImagePickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'permissionDenied' };
  }
  const { uri, fileName = 'photo.jpg', type = 'image/jpeg' } = assets?.[0] ?? {};
  if (uri === undefined) {
    return { status: 'unavailable' };
  }
  return { status: 'picked', file: createPickedFile({ uri, name: fileName, type }) };
}

async function takePhoto(): Promise<ImagePickResult> {
  // Without the permission, iOS opens a black viewfinder and image-picker reports nothing.
  // Android needs none, because it starts the phone's camera app.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== RESULTS.GRANTED) {
      return { status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'permissionDenied' };
    }
  }
  return convertResponse(await launchCamera(PHOTO_OPTIONS));
}

export const nativeImagePicker: ImagePicker = {
  async pickImage(source) {
    return source === 'camera'
      ? takePhoto()
      : convertResponse(await launchImageLibrary(PHOTO_OPTIONS));
  },
};
