import type { Message } from '../../api';
import { convertToPlainText } from '../../markdown';

const BOLD_TEXT = /(?<!\w)\*\*(\S.*?)\*\*/g;

/** Whether the answer is the user's own text, changed. Like that text, it is not Markdown. */
export function isRevision({ mode }: Message): boolean {
  return mode === 'correct' || mode === 'paraphrase';
}

/** Some models put their changes in bold although the prompt forbids markup. */
export function removeBoldMarkers(text: string): string {
  return text.replace(BOLD_TEXT, '$1').trim();
}

/** The text for Copy, Share and Select text. */
export function getPlainText(answer: Message): string {
  return isRevision(answer) ? removeBoldMarkers(answer.text) : convertToPlainText(answer.text);
}
