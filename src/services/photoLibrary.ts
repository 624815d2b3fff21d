import type { LocalFile } from './fileStore';

export type SaveImageResult = { status: 'saved' } | { status: 'denied' };

export interface PhotoLibrary {
  /** Request the `photoLibraryAdd` permission first. Rejects when the write fails. */
  saveImage(file: LocalFile): Promise<SaveImageResult>;
}
