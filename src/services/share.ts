import type { LocalFile } from './fileStore';

export type ShareResult = { status: 'shared' } | { status: 'cancelled' };

export interface TextDocument {
  /** File name with its extension. It may contain user text: the service sanitizes it. */
  name: string;
  mimeType: string;
  content: string;
}

/** Opens the system share sheet. */
export interface ShareService {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: LocalFile): Promise<ShareResult>;
  shareDocument(document: TextDocument): Promise<ShareResult>;
}
