import type { ErrorCode, Schemas } from './types';

/** The server's codes, and the failures that happen before it answers. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'aborted';

interface ApiErrorDetails extends Partial<Omit<Schemas['ErrorDetail'], 'code'>> {
  status?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status, if the server answered. */
  readonly status?: number;
  /** When the daily limit resets, for `quota_exceeded`. */
  readonly resetAt: string | null;
  /** Validation messages by field name, for `invalid_request`. */
  readonly fields: Record<string, string[]> | null;

  constructor(code: ApiErrorCode, { message, status, resetAt, fields }: ApiErrorDetails = {}) {
    super(message ?? `request failed with code ${code}`);
    this.code = code;
    this.status = status;
    this.resetAt = resetAt ?? null;
    this.fields = fields ?? null;
  }
}

/** Converts an error response, which a proxy may have written instead of the server. */
export function parseErrorResponse(status: number, body: string): ApiError {
  try {
    const { code, ...details } = (JSON.parse(body) as Schemas['ErrorResponse']).error;
    if (code) {
      return new ApiError(code, { ...details, status });
    }
  } catch {
    // The body is not the API's error shape, so only the status is known.
  }
  return new ApiError(status === 413 ? 'payload_too_large' : 'service_unavailable', {
    message: `HTTP ${status} response has no error code`,
    status,
  });
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout');
}

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES: Record<ApiErrorCode, string> = {
  network: "Can't reach Lemma. Check your connection and try again.",
  timeout: 'Lemma took too long to respond. Check your connection and try again.',
  aborted: 'Cancelled.',

  invalid_request: "That didn't look right. Check what you entered and try again.",
  not_found: 'This is no longer here. It may have been deleted.',
  payload_too_large: "That's too large to send.",
  rate_limited: 'Too many tries. Wait a little and try again.',
  service_unavailable: 'Lemma is unavailable right now. Try again in a moment.',
  internal_error: GENERIC_MESSAGE,

  session_expired: 'Your session has ended. Sign in again to continue.',
  wrong_password: 'Wrong email or password.',
  email_in_use: 'That email is already in use.',
  identity_in_use: 'That sign-in already belongs to another Lemma account.',
  invalid_identity_token: "We couldn't confirm that sign-in. Please try again.",
  identity_provider_unavailable: 'That sign-in is unavailable right now. Try again or use email.',
  invalid_reset_code: 'That code is wrong or has expired.',
  already_registered: 'You already have an account.',
  feature_unavailable: "This feature isn't available on your plan.",

  quota_exceeded: "You've reached today's limit.",
  answer_in_progress: 'Wait for the current answer to finish, or stop it first.',
  too_many_answers: 'Several answers are still being written. Wait for one to finish.',
  invalid_message_state: 'This chat has changed. Check the latest answer and try again.',
  queue_timeout: 'Lemma is busy, try again.',
  answer_interrupted: 'The answer was interrupted. Please try again.',
  model_unavailable: "Lemma couldn't answer right now. Please try again.",
  model_timeout: 'The answer took too long. Please try again.',
  context_too_long: "That's too long to answer. Shorten it or start a new chat.",
  content_filtered: "Lemma can't help with that request.",

  invalid_photo: "That photo couldn't be opened. Try another one.",
  photo_too_large: 'That photo is too large. Crop it or try another one.',
  invalid_audio: "That recording couldn't be read. Record it again.",
  audio_too_long: 'Recordings can be up to 2 minutes long.',
  attachment_not_found: 'That photo is no longer available. Attach it again.',
  speech_not_available: "Voice input isn't available right now. Type your question instead.",
  images_not_available: "Image creation isn't available right now.",
  prompt_not_allowed: "Prompt not allowed. It didn't count toward your limit.",
};

/** The user's words for a code, such as a failed message's `errorCode`. */
export function getErrorCodeMessage(code: ApiErrorCode | null): string {
  // A newer server can send a code that this build does not know.
  return (code && MESSAGES[code]) ?? GENERIC_MESSAGE;
}

/** The user's words for any caught error. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : null);
}
