import type { LocalFile } from './fileStore';

export interface TextDocument {
  /** File name with its extension. It may contain user text: the service sanitizes it. */
  name: string;
  mimeType: string;
  content: string;
}

/** Opens the system share sheet. Each method also resolves when the user dismisses it. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  shareDocument(document: TextDocument): Promise<void>;
}
