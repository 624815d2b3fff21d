import { ApiError, type AnswerEvent, type ApiErrorCode, type User } from '../../src/api';
import type { ApiPath, ApiResult, HttpMethod } from '../../src/api/client';
import type { paths } from '../../src/api/schema';
import type { HttpRequest, HttpResponse } from '../../src/api/transport';

type Operation<Method extends HttpMethod, Path> = paths[Path & keyof paths][Method];

type JsonBody<Route> = Route extends {
  requestBody?: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

type PathParameters<Route> = Route extends { parameters: { path: infer Values } } ? Values : {};

export interface RouteContext<Route = unknown> {
  params: PathParameters<Route>;
  query: Partial<Record<string, string>>;
  body: JsonBody<Route>;
  request: HttpRequest;
  /** Returns the token's user, or fails the request with `session_expired`. */
  requireUser(): User;
  /** Sends one server-sent event. The stream closes when the handler returns. */
  emit(event: AnswerEvent, eventId: string): void;
}

type RouteHandler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  context: RouteContext<Operation<Method, Path>>
) => ApiResult<Method, Path> | void | Promise<ApiResult<Method, Path> | void>;

export interface RecordedRequest {
  method: HttpMethod;
  /** The route's template, such as `/chats/{chat_id}`. */
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

interface RegisteredRoute {
  method: HttpMethod;
  path: string;
  pattern: RegExp;
  handler(context: never): unknown;
}

/** Matches requests to handlers that are typed from openapi.json, and injects failures. */
export abstract class Router {
  readonly requests: RecordedRequest[] = [];
  private readonly routes: RegisteredRoute[] = [];
  private readonly interceptors: { method: string; path: string; run(): Promise<void> }[] = [];

  protected abstract authenticate(request: HttpRequest): User;

  /** Registers a handler, which replaces an earlier one. It fails by throwing an ApiError. */
  route<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    handler: RouteHandler<Method, Path>
  ): void {
    const pattern = new RegExp(`^${String(path).replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, path: String(path), pattern, handler });
  }

  /** Makes the next request to a route fail before its handler runs. */
  failNext<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    error: ApiErrorCode | ApiError = 'service_unavailable'
  ): void {
    const run = () => Promise.reject(typeof error === 'string' ? new ApiError(error) : error);
    this.interceptors.push({ method, path: String(path), run });
  }

  /** Holds the next request to a route until the returned function is called. */
  delayNext<Method extends HttpMethod>(method: Method, path: ApiPath<Method>): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.interceptors.push({ method, path: String(path), run: () => promise });
    return resolve;
  }

  getRequests<Method extends HttpMethod>(method: Method, path: ApiPath<Method>): RecordedRequest[] {
    return this.requests.filter(request => request.method === method && request.path === path);
  }

  protected async dispatch(request: HttpRequest): Promise<HttpResponse> {
    const { pathname, searchParams } = new URL(request.url);
    const route = this.routes.find(
      ({ method, pattern }) => method === request.method.toLowerCase() && pattern.test(pathname)
    );
    if (!route) {
      throw new Error(`in-memory API has no handler for ${request.method} ${pathname}`);
    }
    const { method, path } = route;
    const input = {
      params: { ...route.pattern.exec(pathname)?.groups },
      query: Object.fromEntries(searchParams),
      body: typeof request.body === 'string' ? JSON.parse(request.body) : request.body,
    };
    this.requests.push({ method, path, ...input });
    const context: RouteContext = {
      ...input,
      request,
      requireUser: () => this.authenticate(request),
      emit: (event, eventId) =>
        request.onChunk?.(`id: ${eventId}\ndata: ${JSON.stringify(event)}\n\n`),
    };

    try {
      const index = this.interceptors.findIndex(
        item => item.method === method && item.path === path
      );
      if (index >= 0) {
        await this.interceptors.splice(index, 1)[0]?.run();
      }
      const result = await route.handler(context as never);
      return result === undefined
        ? { status: 204, body: '' }
        : { status: 200, body: JSON.stringify(result) };
    } catch (error) {
      return createErrorResponse(error);
    }
  }
}

/** Rethrows connection failures and defects, which have no HTTP response. */
function createErrorResponse(error: unknown): HttpResponse {
  if (!(error instanceof ApiError) || ['network', 'timeout', 'aborted'].includes(error.code)) {
    throw error;
  }
  const { code, message, resetAt, fields, status = 400 } = error;
  return { status, body: JSON.stringify({ error: { code, message, resetAt, fields } }) };
}
