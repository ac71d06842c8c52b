import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';

import { nativeImagePicker } from '../../src/services/native/imagePicker';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/a.jpg', fileName: 'a.jpg', type: 'image/jpeg', fileSize: 42 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('returns a photo in the form that FormData uploads', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET] });

  expect(await nativeImagePicker.pickImage('gallery')).toMatchObject({
    status: 'picked',
    file: { formPart: { uri: ASSET.uri, name: 'a.jpg', type: 'image/jpeg' } },
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'unavailable'],
] as const)('reports the camera response %j as %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await nativeImagePicker.pickImage('camera')).toEqual({ status });
});

test('does not open the camera on iOS once the permission is refused', async () => {
  jest.mocked(request).mockResolvedValueOnce(RESULTS.BLOCKED);

  expect(await nativeImagePicker.pickImage('camera')).toEqual({ status: 'permissionDenied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('asks for no camera permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [ASSET] });

  await nativeImagePicker.pickImage('camera');

  expect(request).not.toHaveBeenCalled();
});
