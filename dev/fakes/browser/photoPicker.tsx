import type { PhotoPicker } from '../../../src/services';
import { showOverlay } from '../overlay';
import { exportPhoto } from './canvas';
import { CropDialog, type CropSelection } from './CropDialog';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** The browser's file picker stands in for both the camera and the library. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    const image = await createImageBitmap(file).catch(() => null);
    if (!image) {
      return { status: 'unreadable' };
    }
    const selection = await showOverlay<CropSelection | null>(close => (
      <CropDialog initialImage={image} onClose={close} />
    ));
    return selection
      ? { status: 'picked', photo: await exportPhoto(selection.image, selection.crop) }
      : { status: 'cancelled' };
  },
};
