import type { Message } from './types';

export function isInProgress({ status }: Pick<Message, 'status'>): boolean {
  return status === 'pending' || status === 'streaming';
}

export function hasContent({ text, solution, attachment }: Message): boolean {
  return text !== '' || solution !== null || attachment !== null;
}

/** Whether the text ends before the model finished it. */
export function isCutOff({ status, isTruncated }: Message): boolean {
  return status === 'failed' || status === 'stopped' || isTruncated;
}
