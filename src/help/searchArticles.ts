import { convertToPlainText } from '../markdown';
import { collapseWhitespace, foldText } from '../text';
import type { HelpArticle } from './helpArticles';

const SENTENCE = /[^.!?•\n]+[.!?]*/g;

export interface ArticleMatch {
  article: HelpArticle;
  /** The sentence of the body with the most search words, when the title lacks some of them. */
  excerpt?: string;
}

/** Parsing every body on each keystroke would delay typing. */
const plainBodies = new WeakMap<HelpArticle, string>();

/** Returns the articles that contain every word of `searchText`, title matches first. */
export function searchArticles(articles: HelpArticle[], searchText: string): ArticleMatch[] {
  const words = normalizeText(searchText).match(/[^\s,.!?"“”]+/g) ?? [];
  const countWords = (text: string) => {
    const normalizedText = normalizeText(text);
    return words.filter(word => normalizedText.includes(word)).length;
  };

  const titleMatches: ArticleMatch[] = [];
  const bodyMatches: ArticleMatch[] = [];
  for (const article of articles) {
    if (countWords(article.title) === words.length) {
      titleMatches.push({ article });
    } else if (countWords(`${article.title} ${getPlainBody(article)}`) === words.length) {
      const sentences: string[] = getPlainBody(article).match(SENTENCE) ?? [];
      const [excerpt = ''] = sentences.sort(
        (first, second) => countWords(second) - countWords(first)
      );
      bodyMatches.push({ article, excerpt: collapseWhitespace(excerpt) });
    }
  }
  return [...titleMatches, ...bodyMatches];
}

/** Keyboards differ in the apostrophe that they type, and people often omit it. */
function normalizeText(text: string): string {
  return foldText(text).replace(/['’]/g, '');
}

function getPlainBody(article: HelpArticle): string {
  const body = plainBodies.get(article) ?? convertToPlainText(article.body);
  plainBodies.set(article, body);
  return body;
}
