import {
  getAttachmentFileName,
  type AttachmentRequest,
  type FileStore,
  type KeyValueStore,
  type LocalFile,
  type TokenStore,
} from '../../../src/services';

export class InMemoryTokenStore implements TokenStore {
  token: string | null = null;

  getToken = async () => this.token;
  setToken = async (token: string) => {
    this.token = token;
  };
  clearToken = async () => {
    this.token = null;
  };
}

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  getItem = async (key: string) => this.items.get(key) ?? null;
  setItem = async (key: string, value: string) => {
    this.items.set(key, value);
  };
  removeItem = async (key: string) => {
    this.items.delete(key);
  };
  getAllKeys = async () => [...this.items.keys()];
}

export class InMemoryFileStore implements FileStore {
  /** The URIs of the stored files, each `memory://<accountId>/<name>`. */
  readonly uris = new Set<string>();
  readonly removedFiles: LocalFile[] = [];
  /** When set, a download that is not cached rejects with it. */
  downloadError: Error | null = null;

  async downloadAttachment(request: AttachmentRequest): Promise<LocalFile> {
    const name = getAttachmentFileName(request);
    const uri = `memory://${request.accountId}/${name}`;
    if (this.downloadError && !this.uris.has(uri)) {
      throw this.downloadError;
    }
    this.uris.add(uri);
    return { uri, name, mimeType: request.mimeType };
  }

  async saveDraftFile<T extends LocalFile>(accountId: string, file: T): Promise<T> {
    const uri = `memory://${accountId}/${file.name}`;
    this.uris.add(uri);
    return { ...file, uri };
  }

  async findDraftFile<T extends LocalFile>(accountId: string, file: T): Promise<T | null> {
    const uri = `memory://${accountId}/${file.name}`;
    return this.uris.has(uri) ? { ...file, uri } : null;
  }

  async createUploadBody(file: LocalFile): Promise<FormData> {
    const body = new FormData();
    body.append('file', file.uri);
    return body;
  }

  async removeFile(file: LocalFile): Promise<void> {
    this.removedFiles.push(file);
    this.uris.delete(file.uri);
  }

  async clearAccount(accountId: string): Promise<void> {
    [...this.uris]
      .filter(uri => uri.startsWith(`memory://${accountId}/`))
      .forEach(uri => this.uris.delete(uri));
  }
}
