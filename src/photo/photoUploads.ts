import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApi } from '../api';
import { keepFirstResult } from '../media';
import { useServices, type LocalPhoto } from '../services';

/**
 * An upload is a query, so the thumbnail and the send share one request and its result.
 * The attachment id is not persisted: after a restart, a draft's photo is uploaded again.
 */
function useUploadQueryFactory() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { fileStore } = useServices();

  // The query's abort signal is not used: sending unmounts the thumbnail, and the upload goes on.
  async function uploadPhoto(photo: LocalPhoto): Promise<string> {
    const onProgress = (fraction: number) =>
      queryClient.setQueryData(queryKeys.photoUploadProgress(photo.name), fraction);
    onProgress(0);
    const body = await fileStore.createUploadBody(photo);
    return (await api.upload('/attachments', body, { onProgress })).id;
  }

  return (photo: LocalPhoto) =>
    queryOptions({
      queryKey: queryKeys.photoUpload(photo.name),
      queryFn: () => uploadPhoto(photo),
      staleTime: keepFirstResult,
    });
}

/** Starts uploading `photo` and tracks the upload. A failed one restarts on reconnection. */
export function useUploadState(photo: LocalPhoto) {
  const createUploadQuery = useUploadQueryFactory();
  const { isFetching, error, refetch } = useQuery(createUploadQuery(photo));
  const { data: progress = 0 } = useQuery<number>({
    queryKey: queryKeys.photoUploadProgress(photo.name),
    queryFn: skipToken,
  });
  return { isUploading: isFetching, progress, error, retryUpload: () => void refetch() };
}

export function usePhotoUploads() {
  const createUploadQuery = useUploadQueryFactory();
  const queryClient = useQueryClient();
  const { fileStore } = useServices();

  return {
    /** Joins or starts the upload. Pass `isPurged` once the server has rejected the earlier id. */
    resolveAttachmentId: (photo: LocalPhoto, { isPurged = false } = {}): Promise<string> =>
      queryClient.fetchQuery({ ...createUploadQuery(photo), ...(isPurged && { staleTime: 0 }) }),

    /** Deletes the local file of a photo that was sent or removed. */
    discardPhoto(photo: LocalPhoto): void {
      fileStore.removeFile(photo).catch(error => console.warn('Failed to remove a photo', error));
    },
  };
}
