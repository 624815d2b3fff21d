import { CameraRoll } from '@react-native-camera-roll/camera-roll';

import type { PhotoLibrary } from '../services';
import { getErrorCode } from './errors';

const DENIAL_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

export const photoLibrary: PhotoLibrary = {
  async saveImage(file) {
    try {
      // An `album` would need full library access on iOS.
      await CameraRoll.saveAsset(file.uri, { type: 'photo' });
      return { status: 'saved' };
    } catch (error) {
      if (DENIAL_CODES.includes(getErrorCode(error))) {
        return { status: 'denied' };
      }
      throw error;
    }
  },
};
