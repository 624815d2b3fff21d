import { useStore } from 'zustand';

import { useChat } from '../../history';
import type { Conversation } from '../useConversation';
import type { DraftStore } from './DraftStore';

/** Whether the server has the draft's question after all, because only its response was lost. */
export function useIsDraftDelivered(drafts: DraftStore, { chatId, history }: Conversation) {
  const submission = useStore(drafts.store, draft => draft.submission);
  // A draft that was sent from an earlier "New chat" arrived if that chat exists.
  const isFromOtherChat = submission !== null && submission.chatId !== chatId;
  const submissionChat = useChat(submission?.chatId ?? chatId, { isNew: !isFromOtherChat });
  return isFromOtherChat
    ? submissionChat !== undefined
    : submission !== null && history.messages.some(({ id }) => id === submission.questionId);
}
