import type { Message } from '../../api';
import type { LocalPhoto } from '../../services';

type QuestionFields =
  'id' | 'mode' | 'text' | 'targetLanguage' | 'attachment' | 'isVoiceNote' | 'replacesQuestionId';

/** A question as the thread shows it: a stored message, or one that is being sent. */
export interface Question extends Pick<Message, QuestionFields> {
  /** A photo that is on the device. It is uploaded in place of `attachment`. */
  photo?: LocalPhoto | null;
  /** Asks for the rest of the truncated answer to `replacesQuestionId`. */
  isContinuation?: boolean;
}
