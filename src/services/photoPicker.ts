import type { LocalFile } from './fileStore';

export const PHOTO_MAX_EDGE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;

export interface LocalPhoto extends LocalFile {
  width: number;
  height: number;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  | { status: 'picked'; photo: LocalPhoto }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' }
  | { status: 'unreadable' };

export interface PhotoPicker {
  /**
   * Runs the whole flow: camera or library, crop and rotate, then downscale to a temporary JPEG.
   * Request the `camera` permission first for the camera; the library needs none.
   */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
}
