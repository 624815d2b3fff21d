import { useAppNavigation } from '../navigation';
import type { LinkedArticleId } from './linkedArticles';

/** Returns a function that opens a built-in article. */
export function useOpenArticle(): (articleId: LinkedArticleId) => void {
  const navigation = useAppNavigation();
  return articleId => navigation.navigate('HelpArticle', { articleId });
}
