import { createUser } from '../factories';
import { getBearerToken, type InMemoryApi } from '../InMemoryApi';

export function registerAccountRoutes(api: InMemoryApi) {
  api.route('post', '/auth/guest', () => api.createSession(createUser()));
  api.route('post', '/auth/logout', ({ request }) => {
    api.userIdsByToken.delete(getBearerToken(request));
  });
  api.route('get', '/account', ({ requireUser }) => requireUser());
  api.route('get', '/usage', ({ requireUser }) => api.getUsage(requireUser()));
}
