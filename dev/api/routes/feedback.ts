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
    const feedback: Schemas['Feedback'] = records.get(answer.id) ?? {
      id: createUuid(),
      messageId: answer.id,
      rating: 'down',
      status: 'new',
      reason,
      comment,
      createdAt: new Date().toISOString(),
    };
    // A repeated request without details keeps the earlier ones.
    if (reason || comment) {
      Object.assign(feedback, { reason, comment });
    }
    records.set(answer.id, feedback);
    return feedback;
  });

  return records;
}
