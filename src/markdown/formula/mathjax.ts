// Metro's inline requires evaluate this module, and MathJax with it, at the first formula.
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { STATE } from 'mathjax-full/js/core/MathItem.js';
import type { MmlNode } from 'mathjax-full/js/core/MmlTree/MmlNode.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import 'mathjax-full/js/input/tex/gensymb/GensymbConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

/** Text that the TeX fonts have no glyphs for: anything beyond ASCII, except the signs in U+2xxx. */
const SYSTEM_FONT_TEXT = /[\u00c0-\u1fff\u2e80-\uffff]/;

RegisterHTMLHandler(liteAdaptor());

const texInput = new TeX({
  packages: ['base', 'ams', 'boldsymbol', 'cancel', 'configmacros', 'gensymb'],
  // Formulas take the theme's colour, and equation tags do not fit a phone.
  macros: { color: ['', 1], textcolor: ['#2', 2], tag: ['\\qquad\\text{(#1)}', 1] },
  formatError: (_input: unknown, error: { message: string }) => {
    throw new SyntaxError(error.message);
  },
});

// An explicit font makes MathJax emit a whole word as one text element, so that Arabic letters join.
texInput.postFilters.add(({ data }: { data: { root: MmlNode } }) => {
  for (const node of data.root.findNodes('mtext') as MmlNode[]) {
    if (SYSTEM_FONT_TEXT.test(String(node))) {
      node.attributes.set('fontfamily', 'serif');
    }
  }
});

const mathDocument = mathjax.document('', {
  InputJax: texInput,
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** Models write a bare `%`, which starts a TeX comment, and currency signs that MathJax rejects. */
function normalizeLatex(latex: string): string {
  return latex.replace(/\\text\s*\{[^{}]*\}|\\.|[%\u20a0-\u20bf]/g, match =>
    match.length === 1 ? `\\text{${match}}` : match
  );
}

/** Returns the MathML tree of `latex`. Throws on invalid input. */
export function convertToMathTree(latex: string): MmlNode {
  texInput.reset();
  return mathDocument.convert(normalizeLatex(latex), { end: STATE.CONVERT }) as MmlNode;
}

/** Returns the `svg` element of `latex`, in units of 1/1000 em. Throws on invalid input. */
export function convertToSvgTree(latex: string, isDisplay: boolean): LiteElement {
  texInput.reset();
  const container = mathDocument.convert(normalizeLatex(latex), {
    display: isDisplay,
  }) as LiteElement;
  return container.children[0] as LiteElement;
}
