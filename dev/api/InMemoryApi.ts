import { v4 as createUuid } from 'uuid';

import {
  ApiError,
  type Attachment,
  type Chat,
  type Message,
  type Session,
  type Usage,
  type User,
} from '../../src/api';
import type {
  ApiTransport,
  ChangeListener,
  ChangeNotification,
  HttpRequest,
  HttpResponse,
} from '../../src/api/transport';
import { createChat, createMessage } from './factories';
import { Router } from './Router';

const DAILY_LIMITS = {
  free: { questionLimit: 15, imageLimit: 3 },
  premium: { questionLimit: 300, imageLimit: 50 },
};

/**
 * The server for Jest: the state that its routes share, behind the app's transport interface.
 * Chats and usage are not partitioned by user; the server's own tests cover ownership.
 */
export class InMemoryApi extends Router implements ApiTransport {
  readonly baseUrl = 'http://api.invalid';
  readonly users = new Map<string, User>();
  readonly userIdsByToken = new Map<string, string>();
  readonly chats = new Map<string, Chat>();
  /** In the order of creation. */
  readonly messages = new Map<string, Message>();
  readonly attachments = new Map<string, Attachment>();
  readonly usage = { questionsUsed: 0, imagesUsed: 0 };
  readonly changeListeners = new Set<ChangeListener>();
  isOnline = true;
  private readonly openConnections = new Set<(error: ApiError) => void>();

  createSession(user: User): Session {
    const token = createUuid();
    this.users.set(user.id, user);
    this.userIdsByToken.set(token, user.id);
    return { token, user };
  }

  /** Adds a chat, or replaces the one with the same id. */
  addChat(fields: Partial<Chat> = {}): Chat {
    const chat = createChat(fields);
    this.chats.set(chat.id, chat);
    return chat;
  }

  /** Adds a message, or replaces the one with the same id. */
  addMessage(fields: Partial<Message> & Pick<Message, 'chatId'>): Message {
    const message = createMessage(fields);
    this.messages.set(message.id, message);
    return message;
  }

  getUsage({ plan }: User): Usage {
    const resetAt = new Date(new Date().setUTCHours(24, 0, 0, 0)).toISOString();
    return { plan, resetAt, ...DAILY_LIMITS[plan], ...this.usage };
  }

  /** Charges a question or an image with 1, and refunds one with -1. */
  adjustUsage(mode: Message['mode'], delta: 1 | -1): void {
    this.usage[mode === 'image' ? 'imagesUsed' : 'questionsUsed'] += delta;
  }

  /** Sends a live update, as a change on another device does. */
  notifyChange(notification: ChangeNotification): void {
    this.changeListeners.forEach(listener => listener.onChange(notification));
  }

  /** Fails every open request and stream with `network`. Their handlers keep running. */
  dropConnections(): void {
    this.openConnections.forEach(close => close(new ApiError('network')));
  }

  send(request: HttpRequest): Promise<HttpResponse> {
    return new Promise((resolve, reject) => {
      if (!this.isOnline || request.signal?.aborted) {
        throw new ApiError(this.isOnline ? 'aborted' : 'network');
      }
      const close = (error: unknown) => {
        this.openConnections.delete(close);
        reject(error);
      };
      this.openConnections.add(close);
      request.signal?.addEventListener('abort', () => close(new ApiError('aborted')));
      const onChunk = (text: string) => this.openConnections.has(close) && request.onChunk?.(text);
      this.dispatch({ ...request, onChunk }).then(response => {
        this.openConnections.delete(close);
        resolve(response);
      }, close);
    });
  }

  subscribeToChanges(_token: string, listener: ChangeListener): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  protected authenticate(request: HttpRequest): User {
    const user = this.users.get(this.userIdsByToken.get(getBearerToken(request)) ?? '');
    if (!user) {
      throw new ApiError('session_expired', { status: 401 });
    }
    return user;
  }
}

export function getBearerToken({ headers }: HttpRequest): string {
  return headers.authorization?.replace('Bearer ', '') ?? '';
}

/** Returns the record, or fails the request with `not_found`. */
export function getOrFail<Item>(records: Map<string, Item>, id: string): Item {
  const record = records.get(id);
  if (!record) {
    throw new ApiError('not_found', { status: 404 });
  }
  return record;
}
