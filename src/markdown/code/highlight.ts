import type { RootContent } from 'hast';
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
import { createLowlight } from 'lowlight';

import type { ColorName } from '../../design';

export interface CodeSpan {
  text: string;
  color: ColorName;
}

const SCOPE_COLORS: Record<string, ColorName> = {
  'hljs-keyword': 'accent',
  'hljs-name': 'accent',
  'hljs-attr': 'accent',
  'hljs-type': 'accent',
  'hljs-string': 'success',
  'hljs-regexp': 'success',
  'hljs-number': 'warning',
  'hljs-literal': 'warning',
  'hljs-built_in': 'warning',
  'hljs-title': 'danger',
  'hljs-comment': 'textSubtle',
  'hljs-meta': 'textSubtle',
  'hljs-subst': 'text',
};

const lowlight = createLowlight({
  bash,
  cpp,
  csharp,
  go,
  java,
  json,
  python,
  rust,
  sql,
  typescript,
  xml,
  yaml,
});
lowlight.registerAlias({ bash: ['shell'], cpp: ['c'], typescript: ['javascript', 'js', 'jsx'] });

/** Splits `code` into coloured spans. Code in an unknown `language` is one span. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  if (!lowlight.registered(language)) {
    return [{ text: code, color: 'text' }];
  }
  return lowlight.highlight(language, code).children.flatMap(node => flattenNode(node, 'text'));
}

function flattenNode(node: RootContent, parentColor: ColorName): CodeSpan[] {
  if (node.type !== 'element') {
    return node.type === 'text' ? [{ text: node.value, color: parentColor }] : [];
  }
  const [scope = ''] = node.properties.className as string[];
  return node.children.flatMap(child => flattenNode(child, SCOPE_COLORS[scope] ?? parentColor));
}
