import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';

import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_EDGE_PX,
  type LocalPhoto,
  type PhotoPicker,
  type PhotoResult,
} from '../services';
import { getErrorCode } from './errors';
import { removePath, toPath } from './files';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  presentationStyle: 'fullScreen',
  // Bounds the cropper's memory on a 48-megapixel photo and leaves detail for a tight crop.
  maxWidth: 2 * PHOTO_MAX_EDGE_PX,
  maxHeight: 2 * PHOTO_MAX_EDGE_PX,
};

const PICKER_FAILURES = {
  camera_unavailable: { status: 'unavailable' },
  permission: { status: 'denied' },
  others: { status: 'unreadable' },
} as const;

const CROPPER_FAILURES: Partial<Record<string, PhotoResult>> = {
  E_PICKER_CANCELLED: { status: 'cancelled' },
  // The cropper requests the storage permission up to Android 10.
  E_NO_LIBRARY_PERMISSION: { status: 'denied' },
  E_CROPPER_IMAGE_NOT_FOUND: { status: 'unreadable' },
  E_NO_IMAGE_DATA_FOUND: { status: 'unreadable' },
};

async function cropPhoto(uri: string): Promise<string> {
  const { path } = await ImageCropPicker.openCropper({
    mediaType: 'photo',
    path: uri,
    // 0 keeps the crop's own size (patched on iOS, where the default output is 200x200).
    width: 0,
    height: 0,
    freeStyleCropEnabled: true,
    compressImageQuality: 1,
    cropperToolbarTitle: 'Crop to the problem',
    cropperChooseText: 'Use photo',
  });
  return path;
}

async function downscalePhoto(sourceUri: string): Promise<LocalPhoto> {
  const rotation = 0;
  const outputPath = null;
  const keepMetadata = false;
  const { uri, name, width, height } = await ImageResizer.createResizedImage(
    sourceUri,
    PHOTO_MAX_EDGE_PX,
    PHOTO_MAX_EDGE_PX,
    'JPEG',
    PHOTO_JPEG_QUALITY * 100,
    rotation,
    outputPath,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true }
  );
  return { uri, name, mimeType: 'image/jpeg', width, height };
}

/** Removes the intermediate copies, which still hold the parts that the user cropped out. */
async function editPhoto(originalUri: string): Promise<PhotoResult> {
  const intermediateUris = [originalUri];
  try {
    const croppedUri = await cropPhoto(originalUri);
    intermediateUris.push(croppedUri);
    return { status: 'picked', photo: await downscalePhoto(croppedUri) };
  } catch (error) {
    const result = CROPPER_FAILURES[getErrorCode(error)];
    if (result) {
      return result;
    }
    throw error;
  } finally {
    await Promise.allSettled(intermediateUris.map(uri => removePath(toPath(uri))));
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return { status: 'cancelled' };
    }
    const uri = assets?.[0]?.uri;
    return uri ? editPhoto(uri) : PICKER_FAILURES[errorCode ?? 'others'];
  },
};
