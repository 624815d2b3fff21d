import { InMemoryApi } from './InMemoryApi';
import { registerAccountRoutes } from './routes/accounts';
import { registerAnswerRoutes } from './routes/answers';
import { registerBillingRoutes } from './routes/billing';
import { registerChatRoutes } from './routes/chats';
import { registerFeedbackRoutes } from './routes/feedback';
import { registerHelpRoutes } from './routes/help';
import { registerMediaRoutes } from './routes/media';
import { registerPracticeRoutes } from './routes/practice';

export * from './factories';

/** Each domain's routes may return their own state and controls, such as `api.help`. */
export function createInMemoryApi() {
  const api = new InMemoryApi();
  registerChatRoutes(api);
  registerPracticeRoutes(api);
  return Object.assign(api, {
    accounts: registerAccountRoutes(api),
    answers: registerAnswerRoutes(api),
    billing: registerBillingRoutes(api),
    feedback: registerFeedbackRoutes(api),
    help: registerHelpRoutes(api),
    media: registerMediaRoutes(api),
  });
}

export type TestApi = ReturnType<typeof createInMemoryApi>;
