import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { usePhotoUploads } from '../../photo';
import type { Conversation } from '../useConversation';
import { isDraftEmpty } from './draft';
import type { DraftStore } from './DraftStore';
import { useIsDraftDelivered } from './useIsDraftDelivered';

/** Sends the draft, and keeps the error of a send that failed until the draft changes. */
export function useDraftSubmission(drafts: DraftStore, conversation: Conversation) {
  const { chatId, history, status, sendQuestion } = conversation;
  const { discardPhoto } = usePhotoUploads();
  const [error, setError] = useState<unknown>(null);

  const isDelivered = useIsDraftDelivered(drafts, conversation);
  useEffect(() => {
    if (isDelivered) {
      if (drafts.draft.photo) {
        discardPhoto(drafts.draft.photo);
      }
      drafts.clear();
    }
  }, [isDelivered, drafts, discardPhoto]);

  useEffect(
    () => (error ? drafts.store.subscribe(() => setError(null)) : undefined),
    [drafts, error]
  );

  // Only once the field is empty: on iOS a blur commits a pending autocorrection, which refills it.
  useEffect(() => {
    if (status === 'sending') {
      Keyboard.dismiss();
    }
  }, [status]);

  function submitDraft(targetLanguage: string) {
    const { text, mode, photo, isVoiceNote, edit, submission } = drafts.draft;
    // The second press of a double tap finds the draft already sent.
    if (isDraftEmpty(drafts.draft)) {
      return;
    }
    const questionId = submission?.chatId === chatId ? submission.questionId : createUuid();
    // Only the last turn can be replaced. If the chat has moved on, the edit is a new question.
    const editedQuestion = history.messages.find(({ id }) => id === edit?.questionId);
    const isLastTurn = editedQuestion?.turnNumber === history.messages.at(-1)?.turnNumber;
    const question = {
      id: questionId,
      mode,
      text: text.trim(),
      targetLanguage: mode === 'translate' ? targetLanguage : null,
      photo,
      attachment: photo ? null : (edit?.attachment ?? null),
      isVoiceNote,
      replacesQuestionId: editedQuestion && isLastTurn ? editedQuestion.id : null,
    };
    drafts.submit({ chatId, questionId }, () => sendQuestion(question)).catch(setError);
  }

  return { submitDraft, error: isDelivered ? null : error, dismissError: () => setError(null) };
}
