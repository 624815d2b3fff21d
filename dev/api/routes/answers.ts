import {
  ApiError,
  type AnswerEvent,
  type Message,
  type Schemas,
  type User,
} from '../../../src/api';
import { getOrFail, type InMemoryApi } from '../InMemoryApi';
import type { RouteContext } from '../Router';

const SAMPLE_TEXT = 'Sample answer';
const TITLE_LENGTH = 40;

/** One attempt at an answer: its event log, and the controls with which a test writes it. */
export class ScriptedAnswer {
  private readonly events: AnswerEvent[] = [];
  private readonly listeners = new Set<() => void>();
  private messageId = '';

  constructor(private readonly api: InMemoryApi) {}

  get message(): Message {
    return getOrFail(this.api.messages, this.messageId);
  }

  begin(question: Message, answer: Message): void {
    this.messageId = answer.id;
    this.api.messages.set(answer.id, answer);
    this.publish({ type: 'accepted', question, answer });
  }

  append(text: string): void {
    this.update({ status: 'streaming', text: this.message.text + text });
    this.publish({ type: 'delta', text });
  }

  /** Ends the answer as `done`, unless `fields` says otherwise. */
  finish(fields: Partial<Message> = {}): void {
    this.update({ status: 'done', ...fields });
    const { id, chatId, questionId, turnNumber, status, text, attachment, mode } = this.message;
    if (!text && !attachment) {
      this.api.usage[getUsageField(mode)]--;
    } else if (status !== 'failed') {
      for (const other of this.api.messages.values()) {
        const isSameTurn = other.chatId === chatId && other.turnNumber === turnNumber;
        if (isSameTurn && other.id !== id && other.id !== questionId) {
          this.api.messages.delete(other.id);
        }
      }
    }
    this.publish({ type: 'end', message: this.message });
  }

  /** Emits the events after the request's `Last-Event-ID`, and resolves after `end`. */
  relay({ request, emit }: Pick<RouteContext, 'request' | 'emit'>): Promise<void> {
    let sentCount = Number(request.headers['last-event-id'] ?? 0);
    return new Promise(resolve => {
      const sendNewEvents = () => {
        this.events.slice(sentCount).forEach(event => emit(event, String(++sentCount)));
        if (this.events.at(-1)?.type === 'end') {
          resolve();
        }
      };
      this.listeners.add(sendNewEvents);
      sendNewEvents();
    });
  }

  private update(fields: Partial<Message>): void {
    this.api.messages.set(this.messageId, { ...this.message, ...fields });
  }

  private publish(event: AnswerEvent): void {
    this.events.push(event);
    this.listeners.forEach(listener => listener());
  }
}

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
    api.usage[getUsageField(mode)]++;

    const lastMessage = [...api.messages.values()].findLast(item => item.chatId === chatId);
    const turnNumber = (lastMessage?.turnNumber ?? 0) + (replacesQuestionId ? 0 : 1);
    const shared = { chatId, mode, turnNumber, targetLanguage: body.targetLanguage ?? null };
    const question = api.addMessage({
      ...shared,
      id: body.id,
      role: 'user',
      text,
      attachment,
      replacesQuestionId,
      isVoiceNote: body.isVoiceNote ?? false,
      isContinuation: body.isContinuation ?? false,
    });
    return startAttempt(question, api.addMessage({ ...shared, questionId: question.id }));
  }

  function checkQuota(user: User, mode: Message['mode']) {
    const usage = api.getUsage(user);
    if (usage[getUsageField(mode)] >= (mode === 'image' ? usage.imageLimit : usage.questionLimit)) {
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
      api.usage[getUsageField(answer.mode)]++;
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

function getUsageField(mode: Message['mode']) {
  return mode === 'image' ? 'imagesUsed' : 'questionsUsed';
}
