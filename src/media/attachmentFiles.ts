import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys, type Attachment } from '../api';
import { useActiveSession } from '../auth';
import { useServices, type LocalFile } from '../services';
import { keepFirstResult } from './staleTime';

/** Returns a function that gives an attachment's cached file, downloading it on first use. */
export function useAttachmentDownload(): (attachment: Attachment) => Promise<LocalFile> {
  const { fileStore } = useServices();
  const { token, user } = useActiveSession();
  return ({ id, mimeType }) =>
    fileStore.downloadAttachment({ accountId: user.id, token, attachmentId: id, mimeType });
}

export function useAttachmentFile(attachment: Attachment): UseQueryResult<LocalFile> {
  const downloadAttachment = useAttachmentDownload();
  return useQuery({
    queryKey: queryKeys.attachmentFile(attachment.id),
    queryFn: () => downloadAttachment(attachment),
    staleTime: keepFirstResult,
  });
}
