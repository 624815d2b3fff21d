import { ApiError, type Message, type Schemas, type User } from '../../../src/api';
import { getOrFail, type InMemoryApi } from '../InMemoryApi';
import { ScriptedAnswer } from '../ScriptedAnswer';

const SAMPLE_TEXT = 'Sample answer';
const TITLE_LENGTH = 40;

export function registerAnswerRoutes(api: InMemoryApi) {
  const attemptsByAnswerId = new Map<string, ScriptedAnswer>();
  const heldAttempts: ScriptedAnswer[] = [];

  function startAttempt(question: Message, answer: Message): ScriptedAnswer {
    const heldAttempt = heldAttempts.shift();
    const attempt = heldAttempt ?? new ScriptedAnswer(api);
    attemptsByAnswerId.set(answer.id, attempt);
    attempt.begin(question, { ...answer, status: 'pending', text: '', errorCode: null });
    if (!heldAttempt) {
      attempt.append(SAMPLE_TEXT);
      attempt.finish();
    }
    return attempt;
  }

  function submitQuestion(chatId: string, body: Schemas['SendQuestion']): ScriptedAnswer {
    const { mode, text, attachmentId, replacesQuestionId = null } = body;
    const attachment = attachmentId ? api.attachments.get(attachmentId) : null;
    if (attachment === undefined) {
      throw new ApiError('attachment_not_found', { status: 404 });
    }
    const chat =
      body.startsChat && !api.chats.has(chatId)
        ? api.addChat({ id: chatId, title: text.slice(0, TITLE_LENGTH) || 'Photo' })
        : getOrFail(api.chats, chatId);
    api.addChat({ ...chat, lastMode: mode, preview: text });
    api.adjustUsage(mode, 1);

    const lastMessage = [...api.messages.values()].findLast(item => item.chatId === chatId);
    const turnNumber = (lastMessage?.turnNumber ?? 0) + (replacesQuestionId ? 0 : 1);
    const turnFields = { chatId, mode, turnNumber, targetLanguage: body.targetLanguage ?? null };
    const question = api.addMessage({
      ...turnFields,
      id: body.id,
      role: 'user',
      text,
      attachment,
      replacesQuestionId,
      isVoiceNote: body.isVoiceNote ?? false,
      isContinuation: body.isContinuation ?? false,
    });
    return startAttempt(question, api.addMessage({ ...turnFields, questionId: question.id }));
  }

  function checkQuota(user: User, mode: Message['mode']) {
    const usage = api.getUsage(user);
    const isAtLimit =
      mode === 'image'
        ? usage.imagesUsed >= usage.imageLimit
        : usage.questionsUsed >= usage.questionLimit;
    if (isAtLimit) {
      throw new ApiError('quota_exceeded', { status: 429, resetAt: usage.resetAt });
    }
  }

  api.route('post', '/chats/{chat_id}/messages', context => {
    const { params, body, requireUser } = context;
    const answer = [...api.messages.values()].find(({ questionId }) => questionId === body.id);
    if (answer) {
      return getOrFail(attemptsByAnswerId, answer.id).relay(context);
    }
    checkQuota(requireUser(), body.mode);
    return submitQuestion(params.chat_id, body).relay(context);
  });
  api.route('get', '/messages/{message_id}/events', context =>
    getOrFail(attemptsByAnswerId, context.params.message_id).relay(context)
  );
  api.route('post', '/messages/{message_id}/retry', context => {
    const answer = getOrFail(api.messages, context.params.message_id);
    if (answer.text === '') {
      api.adjustUsage(answer.mode, 1);
    }
    return startAttempt(getOrFail(api.messages, answer.questionId ?? ''), answer).relay(context);
  });
  api.route('post', '/messages/{message_id}/stop', ({ params }) => {
    const attempt = getOrFail(attemptsByAnswerId, params.message_id);
    attempt.finish({ status: 'stopped' });
    return attempt.message;
  });

  return {
    /** Keeps the next answer in progress, for the test to write. Otherwise it ends at once. */
    holdNext(): ScriptedAnswer {
      const attempt = new ScriptedAnswer(api);
      heldAttempts.push(attempt);
      return attempt;
    },
    /** Asks a question as another device does, without the app's involvement. */
    submitQuestion,
  };
}
