import type { Attachment } from '../api';

export function getAspectRatio({ width, height }: Pick<Attachment, 'width' | 'height'>): number {
  return width && height ? width / height : 1;
}
