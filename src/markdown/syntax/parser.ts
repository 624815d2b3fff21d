import MarkdownIt from 'markdown-it';
import cjkFriendlyPlugin from 'markdown-it-cjk-friendly';

import { formulaPlugin } from './formulaPlugin';
import { cursorPlugin, incompleteTextPlugin } from './streamingPlugins';
import { textPlugin } from './textPlugin';

function createParser(): MarkdownIt {
  const parser = new MarkdownIt({ linkify: true })
    // Models indent prose and underline nothing, and a reference cannot cross separately parsed blocks.
    .disable(['code', 'lheading', 'reference'])
    .use(cjkFriendlyPlugin)
    .use(textPlugin)
    .use(formulaPlugin);
  // File names such as main.py are not links.
  parser.linkify.set({ fuzzyLink: false });
  // Every target parses, so that its syntax is hidden; the Link component decides which ones open.
  parser.validateLink = () => true;
  return parser;
}

export const markdownParser = createParser();

/** Parses the last block of a text that is still arriving. */
export const streamingParser = createParser().use(incompleteTextPlugin).use(cursorPlugin);

/** Parses the last block of a text that ended early. */
export const cutOffParser = createParser().use(incompleteTextPlugin);
