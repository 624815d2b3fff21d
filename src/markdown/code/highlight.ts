// lowlight would do the parsing below, but it makes Metro bundle all 190 languages (1.1 MB).
import hljs from 'highlight.js/lib/core';
import bash from 'highlight.js/lib/languages/bash';
import cpp from 'highlight.js/lib/languages/cpp';
import csharp from 'highlight.js/lib/languages/csharp';
import go from 'highlight.js/lib/languages/go';
import java from 'highlight.js/lib/languages/java';
import json from 'highlight.js/lib/languages/json';
import python from 'highlight.js/lib/languages/python';
import rust from 'highlight.js/lib/languages/rust';
import sql from 'highlight.js/lib/languages/sql';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';

import type { ColorName } from '../../design';

interface CodeSpan {
  text: string;
  color: ColorName;
}

const SCOPE_COLORS: Record<string, ColorName> = {
  keyword: 'accent',
  name: 'accent',
  attr: 'accent',
  type: 'accent',
  string: 'success',
  regexp: 'success',
  number: 'warning',
  literal: 'warning',
  built_in: 'warning',
  title: 'danger',
  comment: 'textSubtle',
  meta: 'textSubtle',
  subst: 'text',
};

const LANGUAGES = { bash, cpp, csharp, go, java, json, python, rust, sql, typescript, xml, yaml };
/** highlight.js's output holds only these: an opening tag with its scope, a closing tag, or text. */
const HTML_TOKEN = /<span class="(?:hljs-)?([\w-]+)[^>]*>|<\/span>|([^<]+)/g;
const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#x27;': "'",
};

Object.entries(LANGUAGES).forEach(([name, grammar]) => hljs.registerLanguage(name, grammar));
hljs.registerAliases('shell', { languageName: 'bash' });
hljs.registerAliases('c', { languageName: 'cpp' });
hljs.registerAliases(['javascript', 'js', 'jsx'], { languageName: 'typescript' });

/** Splits `code` into coloured spans. Code in an unknown `language` is one span. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  if (!hljs.getLanguage(language)) {
    return [{ text: code, color: 'text' }];
  }
  const spans: CodeSpan[] = [];
  const colorStack: ColorName[] = [];
  for (const [, scope, html] of hljs.highlight(code, { language }).value.matchAll(HTML_TOKEN)) {
    const color = colorStack.at(-1) ?? 'text';
    if (html) {
      spans.push({ text: html.replace(/&[^;]+;/g, entity => ENTITIES[entity] ?? entity), color });
    } else if (scope) {
      colorStack.push(SCOPE_COLORS[scope] ?? color);
    } else {
      colorStack.pop();
    }
  }
  return spans;
}
