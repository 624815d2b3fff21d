import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Attachment } from '../api';
import { useToast } from '../design';
import { useAttachmentDownload, type PermissionProblem } from '../media';
import { useServices } from '../services';

/** Returns a function that opens the share sheet, and reports a failure in a toast. */
export function useShareImage(): (attachment: Attachment) => Promise<void> {
  const { share } = useServices();
  const { showErrorToast } = useToast();
  const downloadAttachment = useAttachmentDownload();

  return async attachment => {
    try {
      await share.shareFile(await downloadAttachment(attachment));
    } catch {
      showErrorToast("Couldn't share the image. Please try again.");
    }
  };
}

export function useSaveImage(attachment: Attachment) {
  const { permissions, photoLibrary } = useServices();
  const { showToast, showErrorToast } = useToast();
  const downloadAttachment = useAttachmentDownload();
  const [permissionProblem, setPermissionProblem] = useState<PermissionProblem | null>(null);

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const status = await permissions.request('photoLibraryAdd');
      return status === 'granted'
        ? photoLibrary.saveImage(await downloadAttachment(attachment))
        : { status };
    },
    onSuccess: ({ status }) =>
      status === 'saved' ? showToast('Saved to Photos') : setPermissionProblem(status),
    onError: () => showErrorToast("Couldn't save the image. Please try again."),
  });

  return {
    saveImage: () => mutate(),
    isSaving: isPending,
    permissionProblem,
    dismissPermissionProblem: () => setPermissionProblem(null),
  };
}
