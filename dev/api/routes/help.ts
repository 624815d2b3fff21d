import type { InMemoryApi } from '../InMemoryApi';

export function registerHelpRoutes(_api: InMemoryApi) {}
