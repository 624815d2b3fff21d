import { useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApi, type Message, type Schemas } from '../../api';
import { storeMessage } from '../messages/messageCache';

export type FeedbackDetails = Schemas['SubmitFeedback'];

/** Returns a function that fills the icon at once, and empties it again if the request fails. */
export function useThumbsDown(): (answer: Message, details?: FeedbackDetails) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return async (answer, details = {}) => {
    storeMessage(queryClient, { ...answer, hasFeedback: true });
    try {
      const params = { path: { message_id: answer.id } };
      await api.post('/messages/{message_id}/feedback', { params, body: details });
    } catch (error) {
      storeMessage(queryClient, answer);
      throw error;
    } finally {
      void queryClient.invalidateQueries({ queryKey: queryKeys.messages(answer.chatId) });
    }
  };
}
