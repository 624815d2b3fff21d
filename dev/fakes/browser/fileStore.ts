import { getAttachmentFileName, type FileStore, type LocalFile } from '../../../src/services';

/** Cache Storage keeps the bytes, in one cache per account; `uri` is an object URL. */
async function findFile<T extends Omit<LocalFile, 'uri'>>(accountId: string, file: T) {
  const response = await caches.match(file.name, { cacheName: accountId });
  return response ? { ...file, uri: URL.createObjectURL(await response.blob()) } : null;
}

async function storeResponse(accountId: string, name: string, response: Response): Promise<Blob> {
  const cache = await caches.open(accountId);
  await cache.put(name, response.clone());
  return response.blob();
}

async function readBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

export function createFileStore(apiUrl: string): FileStore {
  return {
    async downloadAttachment(request) {
      const { accountId, attachmentId, mimeType, token } = request;
      const name = getAttachmentFileName(request);
      const cachedFile = await findFile(accountId, { name, mimeType });
      if (cachedFile) {
        return cachedFile;
      }
      const response = await fetch(`${apiUrl}/attachments/${attachmentId}`, {
        headers: { Authorization: `Bearer ${token}` },
      });
      if (!response.ok) {
        throw new Error(`download of attachment ${attachmentId} returned ${response.status}`);
      }
      const blob = await storeResponse(accountId, name, response);
      return { uri: URL.createObjectURL(blob), name, mimeType };
    },

    async saveDraftFile(accountId, file) {
      await storeResponse(accountId, file.name, new Response(await readBlob(file)));
      return file;
    },

    findDraftFile: findFile,

    async createUploadBody(file) {
      const body = new FormData();
      body.append('file', await readBlob(file), file.name);
      return body;
    },

    async removeFile(file) {
      for (const accountId of await caches.keys()) {
        await (await caches.open(accountId)).delete(file.name);
      }
      URL.revokeObjectURL(file.uri);
    },

    async clearAccount(accountId) {
      await caches.delete(accountId);
    },
  };
}
