import type { Schemas } from '../../../src/api';
import type { InMemoryApi } from '../InMemoryApi';

type HelpArticle = Schemas['HelpArticle'];

export function registerHelpRoutes(api: InMemoryApi) {
  const articles = new Map<string, HelpArticle>();
  api.route('get', '/help', () => ({ items: [...articles.values()] }));

  /** Adds an article, or replaces the one with the same id. */
  function saveArticle(fields: Partial<HelpArticle> & Pick<HelpArticle, 'id' | 'title'>) {
    const defaults = { body: '', order: articles.size, updatedAt: new Date().toISOString() };
    articles.set(fields.id, { category: 'usage', ...defaults, ...fields });
  }

  return { saveArticle };
}
