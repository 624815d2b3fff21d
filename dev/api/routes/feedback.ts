import type { InMemoryApi } from '../InMemoryApi';

export function registerFeedbackRoutes(_api: InMemoryApi) {}
