import { getErrorCodeMessage, type Message } from '../../api';

/** What a screen reader says when `answer` ends. The text is left for the user to read. */
export function getEndAnnouncement({ status, errorCode, mode }: Message): string {
  if (status === 'failed') {
    return getErrorCodeMessage(errorCode);
  }
  if (status === 'stopped') {
    return 'Answer stopped';
  }
  return mode === 'image' ? 'Image ready' : 'Answer ready';
}
