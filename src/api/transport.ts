import { io } from 'socket.io-client';

import { ApiError } from './errors';

const REJECTED_RECONNECT_DELAY_MS = 30_000;

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | FormData;
  /** The request fails with `timeout` after this long without a byte sent or received. */
  idleTimeoutMs: number;
  signal?: AbortSignal;
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  onUploadProgress?(fraction: number): void;
  /** Receives each new part of a successful response's body as it arrives. */
  onChunk?(text: string): void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface ChangeNotification {
  resource: 'chats' | 'messages' | 'usage' | 'account';
  chatId?: string;
}

export interface ChangeListener {
  onChange(notification: ChangeNotification): void;
  /** The connection is open; changes made while it was closed were not delivered. */
  onConnect(): void;
  /** The server refused or closed the connection, as it does when the session ends. */
  onRejected(): void;
}

/** All network access of the app. */
export interface ApiTransport {
  baseUrl: string;
  /** Resolves for any HTTP status. Rejects with an ApiError: `network`, `timeout` or `aborted`. */
  send(request: HttpRequest): Promise<HttpResponse>;
  /** Returns the function that closes the connection. */
  subscribeToChanges(token: string, listener: ChangeListener): () => void;
}

export function createHttpTransport(apiUrl: string): ApiTransport {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  return {
    baseUrl,
    send: sendRequest,
    subscribeToChanges(token, { onChange, onConnect, onRejected }) {
      const socket = io(baseUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      // socket.io reconnects by itself after a network failure, but not after a rejection.
      function handleClose() {
        if (!socket.active) {
          reconnectTimer = setTimeout(() => socket.connect(), REJECTED_RECONNECT_DELAY_MS);
          onRejected();
        }
      }

      socket.on('changed', onChange);
      socket.on('connect', onConnect);
      socket.on('connect_error', handleClose);
      socket.on('disconnect', handleClose);
      return () => {
        clearTimeout(reconnectTimer);
        socket.removeAllListeners().disconnect();
      };
    },
  };
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Uses XMLHttpRequest because React Native's fetch neither streams nor reports upload progress. */
function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  const { method, url, headers, body, idleTimeoutMs, signal, onUploadProgress, onChunk } = request;
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    let deliveredLength = 0;

    function cleanUp() {
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', handleAbort);
    }

    function fail(error: unknown) {
      cleanUp();
      reject(error);
      xhr.abort();
    }

    function handleAbort() {
      fail(new ApiError('aborted'));
    }

    function restartIdleTimer() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => {
        fail(new ApiError('timeout', { message: `${method} ${url} idle for ${idleTimeoutMs} ms` }));
      }, idleTimeoutMs);
    }

    function deliverChunk() {
      const chunk = xhr.responseText.slice(deliveredLength);
      deliveredLength += chunk.length;
      try {
        if (chunk !== '' && isSuccessStatus(xhr.status)) {
          onChunk?.(chunk);
        }
      } catch (error) {
        fail(error);
      }
    }

    if (signal?.aborted) {
      return handleAbort();
    }
    signal?.addEventListener('abort', handleAbort);

    xhr.open(method, url);
    Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    // React Native delivers partial responses only if this listener exists before send().
    xhr.onprogress = () => {
      restartIdleTimer();
      deliverChunk();
    };
    if (onUploadProgress) {
      xhr.upload.onprogress = ({ loaded, total }) => {
        restartIdleTimer();
        onUploadProgress(total > 0 ? loaded / total : 0);
      };
    }
    xhr.onload = () => {
      cleanUp();
      deliverChunk();
      resolve({ status: xhr.status, body: xhr.responseText });
    };
    // `ontimeout` reports the operating system's own timeout.
    xhr.onerror = xhr.ontimeout = () =>
      fail(
        new ApiError('network', { message: `${method} ${url} failed to connect or was cut off` })
      );
    restartIdleTimer();
    xhr.send(body);
  });
}
