import type { Message } from '../../api';
import type { Question } from '../messages/question';

/** What a row asks the screen to do. One stable handler for all keeps the rows memoized. */
export type ThreadAction =
  | { type: 'copy' | 'share' | 'selectText' | 'dislike' | 'practice' | 'retry'; answer: Message }
  | { type: 'regenerate' | 'continue' | 'edit'; question: Question }
  | { type: 'explainStep'; stepNumber: number; stepText: string };

export type ThreadActionHandler = (action: ThreadAction) => void;
