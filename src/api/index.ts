export { hasContent, isCutOff, isInProgress } from './answerStatus';
export { useApi } from './ApiContext';
export type { ApiClient } from './client';
export { useIsOnline } from './connectivity';
export {
  ApiError,
  getErrorCodeMessage,
  getErrorMessage,
  hasErrorCode,
  isConnectionError,
  type ApiErrorCode,
} from './errors';
export { dropOldestPages, flattenPages, loadNextPage, mapPageItems } from './pages';
export { queryKeys } from './queryKeys';
export type * from './types';
