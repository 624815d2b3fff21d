import type { InMemoryApi } from '../InMemoryApi';

export function registerBillingRoutes(_api: InMemoryApi) {}
