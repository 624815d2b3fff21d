import { createParser } from 'eventsource-parser';
import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type FetchOptions,
  type MethodResponse,
} from 'openapi-fetch';

import { parseErrorResponse } from './errors';
import type { paths } from './schema';
import { isSuccessStatus, type ApiTransport, type HttpRequest } from './transport';
import type { AnswerEvent } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
/** The server sends a comment every 10 s, so this allows one to be late or lost. */
const STREAM_TIMEOUT_MS = 25_000;
/** The server decodes or transcribes an upload before it answers. */
const UPLOAD_TIMEOUT_MS = 90_000;

export type HttpMethod = 'get' | 'post' | 'patch' | 'delete';
export type ApiPath<Method extends HttpMethod> = ClientPathsWithMethod<Client<paths>, Method>;
export type ApiResult<Method extends HttpMethod, Path extends ApiPath<Method>> = MethodResponse<
  Client<paths>,
  Method,
  Path
>;

type CallOptions<Method extends HttpMethod, Path extends ApiPath<Method>> = FetchOptions<
  paths[Path & keyof paths][Method]
>;

type JsonCall<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: {} extends CallOptions<Method, Path>
    ? [CallOptions<Method, Path>?]
    : [CallOptions<Method, Path>]
) => Promise<ApiResult<Method, Path>>;

interface StreamOptions {
  /** `eventId` is the value to pass as `lastEventId` in order to resume after this event. */
  onEvent(event: AnswerEvent, eventId: string | undefined): void;
  lastEventId?: string;
}

interface UploadOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** The server's routes, typed from openapi.json. Every failure rejects with an ApiError. */
export type ApiClient = { [Method in HttpMethod]: JsonCall<Method> } & {
  /** Resolves when the server closes the event stream, with or without an `end` event. */
  stream<Method extends 'get' | 'post', Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    options: CallOptions<Method, Path> & StreamOptions
  ): Promise<void>;
  upload<Path extends ApiPath<'post'>>(
    path: Path,
    body: FormData,
    options?: UploadOptions
  ): Promise<ApiResult<'post', Path>>;
};

interface ApiClientOptions {
  transport: ApiTransport;
  getToken(): string | null;
  /** Receives the token that the server rejected. */
  onSessionExpired(token: string): void;
}

/** ApiClient checks the arguments of each route, so the implementation takes them untyped. */
type UntypedRequest = (method: string, path: string, init: object) => Promise<{ data?: unknown }>;

export function createApiClient({
  transport,
  getToken,
  onSessionExpired,
}: ApiClientOptions): ApiClient {
  const requestRoute = createClient({ baseUrl: transport.baseUrl }).request as UntypedRequest;

  async function sendAuthorized(request: HttpRequest) {
    const token = getToken();
    const response = await transport.send({
      ...request,
      headers: { ...request.headers, ...(token && { authorization: `Bearer ${token}` }) },
    });
    if (isSuccessStatus(response.status)) {
      return response;
    }
    const error = parseErrorResponse(response.status, response.body);
    if (token && error.code === 'session_expired') {
      onSessionExpired(token);
    }
    throw error;
  }

  /** openapi-fetch builds the URL and JSON body; `overrides` adapt the request that is sent. */
  async function callRoute(
    method: string,
    path: string,
    { signal, ...init }: { signal?: AbortSignal | null } = {},
    overrides: Partial<HttpRequest> = {}
  ) {
    async function fetchThroughTransport(request: Request) {
      const { status, body } = await sendAuthorized({
        method: request.method,
        url: request.url,
        headers: Object.fromEntries(request.headers.entries()),
        body: (await request.text()) || undefined,
        idleTimeoutMs: REQUEST_TIMEOUT_MS,
        signal: signal ?? undefined,
        ...overrides,
      });
      return new Response(body || null, { status });
    }
    return (await requestRoute(method, path, { ...init, fetch: fetchThroughTransport })).data;
  }

  async function stream(method: string, path: string, options: StreamOptions) {
    const { onEvent, lastEventId, ...init } = options;
    const parser = createParser({ onEvent: ({ data, id }) => onEvent(JSON.parse(data), id) });
    const streamInit: object = {
      ...init,
      parseAs: 'stream',
      headers: { Accept: 'text/event-stream', 'Last-Event-ID': lastEventId },
    };
    await callRoute(method, path, streamInit, {
      idleTimeoutMs: STREAM_TIMEOUT_MS,
      onChunk: parser.feed,
    });
  }

  function upload(path: string, body: FormData, { signal, onProgress }: UploadOptions = {}) {
    const overrides = { body, idleTimeoutMs: UPLOAD_TIMEOUT_MS, onUploadProgress: onProgress };
    return callRoute('post', path, { signal }, overrides);
  }

  const createJsonCall = (method: HttpMethod) => (path: string, init?: object) =>
    callRoute(method, path, init);

  return {
    get: createJsonCall('get'),
    post: createJsonCall('post'),
    patch: createJsonCall('patch'),
    delete: createJsonCall('delete'),
    stream,
    upload,
  } as ApiClient;
}
