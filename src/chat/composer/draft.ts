import type { Attachment, Mode } from '../../api';
import type { LocalPhoto } from '../../services';

export const MAX_QUESTION_LENGTH = 4000;

/** What the composer holds. It is stored on the device as JSON. */
export interface Draft {
  text: string;
  mode: Mode;
  /** Null stands for the most recent choice. */
  targetLanguage: string | null;
  photo: LocalPhoto | null;
  isVoiceNote: boolean;
  /** Set while the draft is an edit of a sent question. `previousDraft` returns afterwards. */
  edit: { questionId: string; attachment: Attachment | null; previousDraft: Draft } | null;
  /** The ids under which this content was sent. Sending it again reuses them, to count once. */
  submission: { chatId: string; questionId: string } | null;
}

export function createDraft(fields: Partial<Draft> = {}): Draft {
  return {
    text: '',
    mode: 'ask',
    targetLanguage: null,
    photo: null,
    isVoiceNote: false,
    edit: null,
    submission: null,
    ...fields,
  };
}

export function isDraftEmpty({ text, photo, edit }: Draft): boolean {
  return text.trim() === '' && !photo && !edit?.attachment;
}

/** The draft that replaces one that has been sent. */
export function createNextDraft({ edit, mode, targetLanguage }: Draft): Draft {
  return edit?.previousDraft ?? createDraft({ mode, targetLanguage });
}

/** Puts a draft that could not be sent back, before anything that was entered since. */
export function mergeDrafts(unsent: Draft, current: Draft): Draft {
  if (unsent.edit) {
    return { ...unsent, edit: { ...unsent.edit, previousDraft: current } };
  }
  if (current.text === '' && !current.photo) {
    return unsent;
  }
  const text = [unsent.text, current.text].filter(Boolean).join('\n');
  return { ...unsent, text, photo: unsent.photo ?? current.photo, submission: null };
}
