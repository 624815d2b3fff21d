import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, type Permission } from 'react-native-permissions';

import type { PermissionName, PermissionService } from '../services';

const SCOPED_STORAGE_API_LEVEL = 29;

/** Returns null when the platform needs no permission. */
function getPlatformPermission(name: PermissionName): Permission | null {
  if (Platform.OS !== 'android') {
    return {
      camera: PERMISSIONS.IOS.CAMERA,
      microphone: PERMISSIONS.IOS.MICROPHONE,
      photoLibraryAdd: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
    }[name];
  }
  const hasScopedStorage = Platform.Version >= SCOPED_STORAGE_API_LEVEL;
  return {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
    photoLibraryAdd: hasScopedStorage ? null : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
  }[name];
}

const STATUSES = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
} as const;

export const permissions: PermissionService = {
  async request(name) {
    const permission = getPlatformPermission(name);
    return permission ? STATUSES[await request(permission)] : 'granted';
  },
  openSettings: () => openSettings('application'),
};
