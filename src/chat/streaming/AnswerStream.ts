import { createStore } from 'zustand';

import {
  ApiError,
  hasErrorCode,
  isInProgress,
  type AnswerEvent,
  type ApiClient,
  type Message,
} from '../../api';
import { applyAnswerEvent } from './answerReducer';

const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

/** Sends a request whose response is an answer's event stream. */
type StreamRequest = (options: {
  signal: AbortSignal;
  onEvent(event: AnswerEvent, eventId: string | undefined): void;
}) => Promise<void>;

interface AnswerListener {
  onAccepted(question: Message, answer: Message): void;
  onEnd(answer: Message): void;
}

/** Reads one answer at a time, and resumes after the last event when its connection is lost. */
export class AnswerStream {
  /** The answer so far. It is outside the message list, so a chunk renders only its own row. */
  readonly store = createStore<Message | null>(() => null);
  /** The answer in progress, to which the next event applies. */
  private answer: Message | null = null;
  private lastEventId: string | undefined;
  private connection: AbortController | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isPaused = true;

  constructor(
    private readonly api: ApiClient,
    private readonly listener: AnswerListener
  ) {}

  /** Resolves when the server accepts `request`. The answer is then read in the background. */
  start(request: StreamRequest): Promise<void> {
    this.reset(null);
    return new Promise((resolve, reject) => {
      const acceptAnswer = (question: Message, answer: Message) => {
        this.answer = answer;
        this.listener.onAccepted(question, answer);
        resolve();
      };
      // After `resolve`, a rejection has no effect: `read` reconnects instead.
      this.read(request, acceptAnswer).then(
        () => reject(new ApiError('network', { message: 'stream closed before event accepted' })),
        reject
      );
    });
  }

  /** Reads an answer that was started earlier or on another device, from its first event. */
  attach(answer: Message): void {
    if (this.answer?.id !== answer.id) {
      this.reset({ ...answer, text: '' });
      this.reconnect();
    }
  }

  /** Replaces the connection, which may have died unnoticed while the app was in the background. */
  resume(): void {
    this.isPaused = false;
    this.reconnect();
  }

  /** Closes the connection. A request that is not accepted yet stays open until it is. */
  pause(): void {
    this.isPaused = true;
    if (this.answer) {
      this.disconnect();
    }
  }

  private reset(answer: Message | null): void {
    this.disconnect();
    this.answer = answer;
    this.lastEventId = undefined;
    this.failureCount = 0;
    this.store.setState(null, true);
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.connection?.abort();
  }

  private reconnect(): void {
    if (!this.answer || this.isPaused) {
      return;
    }
    this.disconnect();
    const params = { path: { message_id: this.answer.id } };
    const { lastEventId } = this;
    this.read(options =>
      this.api.stream('get', '/messages/{message_id}/events', { ...options, params, lastEventId })
    ).catch(error => {
      // The chat was deleted. After any other error, `read` has scheduled another attempt.
      if (hasErrorCode(error, 'not_found')) {
        this.reset(null);
      }
    });
  }

  private async read(request: StreamRequest, onAccepted?: AnswerListener['onAccepted']) {
    this.connection = new AbortController();
    const { signal } = this.connection;
    try {
      await request({
        signal,
        onEvent: (event, eventId) => {
          if (event.type === 'accepted') {
            onAccepted?.(event.question, event.answer);
          }
          this.applyEvent(event, eventId);
        },
      });
    } finally {
      if (this.answer && !signal.aborted) {
        const delayMs = FIRST_RECONNECT_DELAY_MS * 2 ** this.failureCount++;
        this.reconnectTimer = setTimeout(
          () => this.reconnect(),
          Math.min(delayMs, MAX_RECONNECT_DELAY_MS)
        );
      }
    }
  }

  private applyEvent(event: AnswerEvent, eventId: string | undefined): void {
    if (!this.answer) {
      return;
    }
    const answer = applyAnswerEvent(this.answer, event);
    this.answer = isInProgress(answer) ? answer : null;
    this.lastEventId = eventId;
    this.failureCount = 0;
    this.store.setState(answer, true);
    if (!this.answer) {
      this.listener.onEnd(answer);
    } else if (this.isPaused) {
      this.disconnect();
    }
  }
}
