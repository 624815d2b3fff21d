import type { AnswerEvent, Message } from '../../src/api';
import { getOrFail, type InMemoryApi } from './InMemoryApi';
import type { RouteContext } from './Router';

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
    const { status, text, attachment, mode } = this.message;
    if (!text && !attachment) {
      this.api.adjustUsage(mode, -1);
    } else if (status !== 'failed') {
      this.deleteReplacedMessages();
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

  /** Leaves only this answer and its question in their turn. */
  private deleteReplacedMessages(): void {
    const { id, chatId, questionId, turnNumber } = this.message;
    for (const other of this.api.messages.values()) {
      const isSameTurn = other.chatId === chatId && other.turnNumber === turnNumber;
      if (isSameTurn && other.id !== id && other.id !== questionId) {
        this.api.messages.delete(other.id);
      }
    }
  }

  private update(fields: Partial<Message>): void {
    this.api.messages.set(this.messageId, { ...this.message, ...fields });
  }

  private publish(event: AnswerEvent): void {
    this.events.push(event);
    this.listeners.forEach(listener => listener());
  }
}
