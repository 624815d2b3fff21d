import type { InMemoryApi } from '../InMemoryApi';

export function registerAnswerRoutes(_api: InMemoryApi) {}
