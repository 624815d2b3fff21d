export { HelpArticleList } from './HelpArticleList';
export { HelpLink } from './HelpLink';
export { HelpSkeleton } from './HelpSkeleton';
export { CATEGORY_TITLES, useHelpArticles, useHelpPrefetch } from './helpArticles';
export { useOpenArticle } from './useOpenArticle';
