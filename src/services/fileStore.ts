/** A file on the device. It is JSON-serializable, and `uri` is a valid `Image` source. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface AttachmentRequest {
  accountId: string;
  token: string;
  attachmentId: string;
  mimeType: string;
}

/** Stores each account's files separately, outside device backups. */
export interface FileStore {
  /** Returns the cached copy, or downloads it. Rejects when the download fails. */
  downloadAttachment(request: AttachmentRequest): Promise<LocalFile>;
  /** Moves a temporary file to storage that the system does not evict. */
  saveDraftFile<T extends LocalFile>(accountId: string, file: T): Promise<T>;
  /**
   * Returns a file from `saveDraftFile` with its current `uri`, or null if it no longer exists.
   * A persisted `uri` goes stale, because iOS moves the app's container on update.
   */
  findDraftFile<T extends LocalFile>(accountId: string, file: T): Promise<T | null>;
  /** Builds the multipart body, with `file` as its only field, that the transport uploads. */
  createUploadBody(file: LocalFile): Promise<FormData>;
  /** Succeeds also when the file does not exist. */
  removeFile(file: LocalFile): Promise<void>;
  clearAccount(accountId: string): Promise<void>;
}
