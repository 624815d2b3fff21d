"""Converts an answer's or article's Markdown to HTML, with formulas as MathML.

The source is untrusted: HTML in it stays text, images never load, and links are limited to the
schemes that the app opens.
"""

import html
from collections.abc import Sequence
from xml.etree import ElementTree

from latex2mathml.converter import convert_to_element
from markdown_it import MarkdownIt
from markdown_it.rules_inline import StateInline
from markdown_it.token import Token
from markupsafe import Markup

from lemma.chats.plain_text import CODE_OR_MATH
from lemma.concurrency import run_in_thread

LINK_PREFIXES = ("http://", "https://", "mailto:")
# Omits `href`, `style` and `class`, which LaTeX commands can set.
MATHML_ATTRIBUTES = {
    "accent",
    "columnalign",
    "display",
    "displaystyle",
    "fence",
    "form",
    "linethickness",
    "mathvariant",
    "stretchy",
    "width",
}


def render_markdown(source: str) -> Markup:
    # A long or unusual answer can take seconds.
    return Markup(run_in_thread(_markdown.render, source))


def _parse_math(state: StateInline, is_silent: bool) -> bool:
    """An inline rule for formulas, and for an asterisk that multiplies."""
    match = CODE_OR_MATH.match(state.src, state.pos, state.posMax)
    if match is None or match["ticks"]:
        return False
    if not is_silent:
        token = state.push("text" if match["product_sign"] else "formula", "", 0)
        token.content = match["product_sign"] or match["formula"]
        token.info = "block" if match[0].startswith(("$$", "\\[")) else "inline"
    state.pos = match.end()
    return True


def _render_formula(_renderer: object, tokens: Sequence[Token], index: int, *_: object) -> str:
    token = tokens[index]
    try:
        root = convert_to_element(token.content, display=token.info)
    except Exception:  # latex2mathml's errors have no common base class.
        return f"<code>{html.escape(token.content)}</code>"
    # latex2mathml's own serializer would unescape `\text{<script>}` together with its entities.
    for element in root.iter():
        element.text = html.unescape(element.text or "")
        element.attrib = {
            name: value for name, value in element.items() if name in MATHML_ATTRIBUTES
        }
    return ElementTree.tostring(root, encoding="unicode", short_empty_elements=False)


def _render_image_text(_renderer: object, tokens: Sequence[Token], index: int, *_: object) -> str:
    return html.escape(tokens[index].content)


def _render_bare_tag(_renderer: object, tokens: Sequence[Token], index: int, *_: object) -> str:
    """Omit a table cell's alignment, an inline style that the Content-Security-Policy forbids."""
    return f"<{tokens[index].tag}>"


class _SafeMarkdown(MarkdownIt):
    def validateLink(self, url: str) -> bool:  # noqa: N802
        return url.lower().startswith(LINK_PREFIXES)


# Without `lheading`, a line of `=` inside a display formula does not start a heading.
_markdown = _SafeMarkdown("js-default", {"breaks": True}).disable("lheading")
_markdown.inline.ruler.before("escape", "formula", _parse_math)
_markdown.add_render_rule("formula", _render_formula)
_markdown.add_render_rule("image", _render_image_text)
_markdown.add_render_rule("th_open", _render_bare_tag)
_markdown.add_render_rule("td_open", _render_bare_tag)
