import { v4 as createUuid } from 'uuid';

import type { Schemas } from '../../../src/api';
import { getOrFail, type InMemoryApi } from '../InMemoryApi';

/** Returns the records by message id. */
export function registerFeedbackRoutes(api: InMemoryApi) {
  const records = new Map<string, Schemas['Feedback']>();

  api.route('post', '/messages/{message_id}/feedback', ({ params, body }) => {
    const answer = api.addMessage({
      ...getOrFail(api.messages, params.message_id),
      hasFeedback: true,
    });
    const { reason = null, comment = null } = body;
    const feedback: Schemas['Feedback'] = {
      id: createUuid(),
      messageId: answer.id,
      rating: 'down',
      status: 'new',
      reason,
      comment,
      createdAt: new Date().toISOString(),
      ...records.get(answer.id),
      ...((reason || comment) && { reason, comment }),
    };
    records.set(answer.id, feedback);
    return feedback;
  });

  return records;
}
