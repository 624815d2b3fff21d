import { CameraRoll } from '@react-native-camera-roll/camera-roll';

import { photoLibrary } from './photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const image = { uri: 'file:///cache/fox.png', name: 'fox.png', mimeType: 'image/png' };

it('reports a save with add-only access, which returns no asset', async () => {
  CameraRoll.saveAsset.mockResolvedValue(undefined);
  expect(await photoLibrary.saveImage(image)).toEqual({ status: 'saved' });
});

it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'maps %s to denied',
  async code => {
    CameraRoll.saveAsset.mockRejectedValue({ code });
    expect(await photoLibrary.saveImage(image)).toEqual({ status: 'denied' });
  }
);

it('rejects when the write fails', async () => {
  CameraRoll.saveAsset.mockRejectedValue({ code: 'E_UNABLE_TO_SAVE' });
  await expect(photoLibrary.saveImage(image)).rejects.toEqual({ code: 'E_UNABLE_TO_SAVE' });
});
