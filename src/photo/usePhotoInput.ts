import { useRef, useState } from 'react';

import { useActiveSession } from '../auth';
import { useToast } from '../design';
import type { PermissionProblem } from '../media';
import { useServices, type LocalPhoto, type PhotoResult, type PhotoSource } from '../services';
import { usePhotoUploads } from './photoUploads';

const FAILURE_MESSAGE = "That photo couldn't be opened. Try another one.";

interface PhotoInputOptions {
  photo: LocalPhoto | null;
  onChange(photo: LocalPhoto | null): void;
}

export interface PhotoInput {
  openSourceSheet(): void;
  removePhoto(): void;
  /** The remaining members are for `PhotoSheets`. */
  isSourceSheetVisible: boolean;
  cameraProblem: PermissionProblem | null;
  closeSheets(): void;
  pickPhoto(source: PhotoSource): Promise<void>;
}

/** Adds, replaces and removes a draft's photo. Render `PhotoSheets` with the result. */
export function usePhotoInput(options: PhotoInputOptions): PhotoInput {
  const { fileStore, permissions, photoPicker } = useServices();
  const { user } = useActiveSession();
  const { showErrorToast } = useToast();
  const { discardPhoto } = usePhotoUploads();
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const [cameraProblem, setCameraProblem] = useState<PermissionProblem | null>(null);
  // The draft can change while the picker is open.
  const latestOptions = useRef(options);
  latestOptions.current = options;

  function replacePhoto(nextPhoto: LocalPhoto | null) {
    const { photo, onChange } = latestOptions.current;
    onChange(nextPhoto);
    if (photo) {
      discardPhoto(photo);
    }
  }

  async function runPicker(source: PhotoSource): Promise<PhotoResult> {
    const status = source === 'camera' ? await permissions.request('camera') : 'granted';
    return status === 'granted' ? photoPicker.pickPhoto(source) : { status };
  }

  async function pickPhoto(source: PhotoSource) {
    try {
      const result = await runPicker(source);
      if (result.status === 'picked') {
        replacePhoto(await fileStore.saveDraftFile(user.id, result.photo));
      } else if (
        source === 'camera' &&
        (result.status === 'denied' || result.status === 'unavailable')
      ) {
        setCameraProblem(result.status);
      } else if (result.status !== 'cancelled') {
        showErrorToast(FAILURE_MESSAGE);
      }
    } catch {
      showErrorToast(FAILURE_MESSAGE);
    }
  }

  return {
    openSourceSheet: () => setIsSourceSheetVisible(true),
    removePhoto: () => replacePhoto(null),
    isSourceSheetVisible,
    cameraProblem,
    closeSheets() {
      setIsSourceSheetVisible(false);
      setCameraProblem(null);
    },
    pickPhoto,
  };
}
