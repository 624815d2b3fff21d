import { Platform } from 'react-native';
import { request } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function mockPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the status %s to %s', async (libraryStatus, expectedStatus) => {
  request.mockResolvedValue(libraryStatus);
  expect(await permissions.request('camera')).toBe(expectedStatus);
});

it.each([
  ['ios', '26.0', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', '26.0', 'photoLibraryAdd', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY'],
  ['android', 36, 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 28, 'photoLibraryAdd', 'android.permission.WRITE_EXTERNAL_STORAGE'],
])('on %s %s requests %s as %s', async (os, version, name, expectedPermission) => {
  mockPlatform(os, version);
  await permissions.request(name);
  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

it('needs no permission to save an image from Android 10', async () => {
  mockPlatform('android', 29);
  request.mockResolvedValue('blocked');
  expect(await permissions.request('photoLibraryAdd')).toBe('granted');
});
