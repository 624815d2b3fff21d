export { HelpArticleList } from './HelpArticleList';
export { HelpLink, type HelpArticleId } from './HelpLink';
export { HelpSkeleton } from './HelpSkeleton';
export { CATEGORY_TITLES, useHelpArticles, useHelpPrefetch } from './helpArticles';
