/** The built-in articles that the app links to, named as in server/migrations/help_articles. */
export const LINKED_ARTICLE_IDS = [
  'failed-answer',
  'image-problems',
  'permissions',
  'privacy',
  'purchase-problems',
  'sign-in-problems',
  'voice-problems',
] as const;

export type LinkedArticleId = (typeof LINKED_ARTICLE_IDS)[number];
