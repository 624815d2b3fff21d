import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';

import { getAttachmentFileName, type AttachmentRequest, type FileStore } from '../services';
import { EXPORT_DIRECTORY, removePath, toFileUri, toPath } from './files';

function getAttachmentDirectory(accountId: string): string {
  return `${CachesDirectoryPath}/attachments/${accountId}`;
}

function getDraftDirectory(accountId: string): string {
  return `${DocumentDirectoryPath}/drafts/${accountId}`;
}

export function createFileStore(apiUrl: string): FileStore {
  const pendingDownloads = new Map<string, Promise<void>>();

  /** Android writes in place, so only a complete download is moved to `path`. */
  async function downloadIfMissing(request: AttachmentRequest, path: string): Promise<void> {
    if (await exists(path)) {
      return;
    }
    await mkdir(getAttachmentDirectory(request.accountId));
    const partialPath = `${path}.partial`;
    const { statusCode } = await downloadFile({
      fromUrl: `${apiUrl}/attachments/${request.attachmentId}`,
      toFile: partialPath,
      headers: { Authorization: `Bearer ${request.token}` },
      // A copy in the iOS URL cache would outlive `clearAccount`.
      cacheable: false,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`download of attachment ${request.attachmentId} returned ${statusCode}`);
    }
    await moveFile(partialPath, path);
  }

  return {
    async downloadAttachment(request) {
      const name = getAttachmentFileName(request);
      const path = `${getAttachmentDirectory(request.accountId)}/${name}`;
      const download =
        pendingDownloads.get(path) ??
        downloadIfMissing(request, path).finally(() => pendingDownloads.delete(path));
      pendingDownloads.set(path, download);
      await download;
      return { uri: toFileUri(path), name, mimeType: request.mimeType };
    },

    async saveDraftFile(accountId, file) {
      const directory = getDraftDirectory(accountId);
      const path = `${directory}/${file.name}`;
      if (!(await exists(path))) {
        await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
        await moveFile(toPath(file.uri), path);
      }
      return { ...file, uri: toFileUri(path) };
    },

    async findDraftFile(accountId, file) {
      const path = `${getDraftDirectory(accountId)}/${file.name}`;
      return (await exists(path)) ? { ...file, uri: toFileUri(path) } : null;
    },

    async createUploadBody({ uri, name, mimeType }) {
      const body = new FormData();
      // React Native streams a part with a `uri` from disk; the DOM typings lack that form.
      body.append('file', { uri, name, type: mimeType } as unknown as Blob);
      return body;
    },

    removeFile: file => removePath(toPath(file.uri)),

    async clearAccount(accountId) {
      await Promise.all([
        removePath(getAttachmentDirectory(accountId)),
        removePath(getDraftDirectory(accountId)),
        removePath(EXPORT_DIRECTORY),
      ]);
    },
  };
}
