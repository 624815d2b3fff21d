import type { InMemoryApi } from '../InMemoryApi';

export function registerMediaRoutes(_api: InMemoryApi) {}
