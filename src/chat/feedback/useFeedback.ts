import { useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApi, type Message, type Schemas } from '../../api';
import { storeMessage } from '../messages/messageCache';

export type FeedbackDetails = Schemas['SubmitFeedback'];

export function useFeedback() {
  const api = useApi();
  const queryClient = useQueryClient();

  /** The server keeps one record per answer, and empty `details` erase nothing. */
  async function sendFeedback(answer: Message, details: FeedbackDetails) {
    const params = { path: { message_id: answer.id } };
    await api.post('/messages/{message_id}/feedback', { params, body: details });
    void queryClient.invalidateQueries({ queryKey: queryKeys.messages(answer.chatId) });
  }

  /** Fills the icon at once, and empties it again if the request fails. */
  async function recordThumbsDown(answer: Message) {
    storeMessage(queryClient, { ...answer, hasFeedback: true });
    try {
      await sendFeedback(answer, {});
    } catch (error) {
      storeMessage(queryClient, answer);
      throw error;
    }
  }

  return { sendFeedback, recordThumbsDown };
}
