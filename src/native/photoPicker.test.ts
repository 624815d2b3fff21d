import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { files } from '../../dev/fakes/reactNativeFs';
import { photoPicker } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../dev/fakes/reactNativeFs'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const resizedPhoto = { uri: 'file:///cache/r.jpg', name: 'r.jpg', width: 2048, height: 1536 };

beforeEach(() => {
  jest.resetAllMocks();
  files.clear();
  files.set('/tmp/original.jpg', '');
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///tmp/original.jpg' }] });
  ImageCropPicker.openCropper.mockImplementation(async () => {
    files.set('/tmp/cropped.jpg', '');
    return { path: '/tmp/cropped.jpg' };
  });
  ImageResizer.createResizedImage.mockResolvedValue(resizedPhoto);
});

it('returns the downscaled photo', async () => {
  expect(await photoPicker.pickPhoto('camera')).toEqual({
    status: 'picked',
    photo: { ...resizedPhoto, mimeType: 'image/jpeg' },
  });
});

it('crops freely, without a fixed output size', async () => {
  await photoPicker.pickPhoto('camera');
  expect(ImageCropPicker.openCropper).toHaveBeenCalledWith(
    expect.objectContaining({ width: 0, height: 0, freeStyleCropEnabled: true })
  );
});

it('downscales the crop to 2,048 px at quality 80', async () => {
  await photoPicker.pickPhoto('camera');
  const args = ImageResizer.createResizedImage.mock.calls[0];
  expect(args.slice(0, 5)).toEqual(['/tmp/cropped.jpg', 2048, 2048, 'JPEG', 80]);
});

it('removes the intermediate files', async () => {
  await photoPicker.pickPhoto('camera');
  expect(files.size).toBe(0);
});

it('reports a cancelled library picker', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it.each([
  ['camera_unavailable', 'unavailable'],
  ['permission', 'denied'],
  ['others', 'unreadable'],
])('maps the picker error %s to %s', async (errorCode, status) => {
  launchCamera.mockResolvedValue({ errorCode });
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_CROPPER_IMAGE_NOT_FOUND', 'unreadable'],
  ['E_NO_IMAGE_DATA_FOUND', 'unreadable'],
])('maps the cropper error %s to %s', async (code, status) => {
  ImageCropPicker.openCropper.mockRejectedValue({ code });
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

it('rejects with any other error', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('disk full'));
  await expect(photoPicker.pickPhoto('camera')).rejects.toThrow('disk full');
});
