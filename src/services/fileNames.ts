import type { AttachmentRequest } from './fileStore';

const MAX_STEM_LENGTH = 60;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}.,+=_()-]+/gu;

/** The share sheet and the photo library read the type from the extension. */
export function getAttachmentFileName({ attachmentId, mimeType }: AttachmentRequest): string {
  return `${attachmentId}.${mimeType.split('/')[1]}`;
}

/** Makes `name`, which has an extension, safe as one path segment of a `file://` URI. */
export function sanitizeFileName(name: string): string {
  const extensionIndex = name.lastIndexOf('.');
  const stem = name.slice(0, extensionIndex).replace(UNSAFE_CHARACTERS, ' ');
  const shortStem = [...stem.replace(/^[. ]+/, '')].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${shortStem || 'Lemma'}${name.slice(extensionIndex)}`;
}
