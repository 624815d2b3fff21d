"""Converts an answer's Markdown and LaTeX to one line of plain text, for previews and search."""

import logging

import regex
from markdown_it import MarkdownIt
from markdown_it.token import Token
from pylatexenc.latex2text import LatexNodes2Text

from lemma.text import collapse_whitespace

# Code is matched first, so that delimiters inside it stay literal. A single `$` opens a formula
# only before a non-space, and closes it only after a non-space and not before a digit, so that
# prices stay literal. An asterisk between two operands is multiplication, not emphasis.
CODE_OR_MATH = regex.compile(
    r"""(?<!`)(?P<ticks>`++).*?(?<!`)(?P=ticks)(?!`)
    | (?P<product_sign>(?<=[A-Za-z\d)])\*(?=[A-Za-z\d(]))
    | \$\$(?P<formula>.+?)\$\$
    | \\\[(?P<formula>.+?)\\\]
    | \\\((?P<formula>.+?)\\\)
    | (?<!\\)\$(?P<formula>[^\s$](?:[^$\n]*[^\s$])?)\$(?!\d)""",
    regex.DOTALL | regex.VERBOSE,
)
_ASCII_PUNCTUATION = regex.compile(r"[!-/:-@\[-`{-~]")

_markdown = MarkdownIt("js-default")
_latex = LatexNodes2Text(strict_latex_spaces={"between-latex-constructs": True})
# Its warnings quote the formula, which is a user's text.
logging.getLogger("pylatexenc").setLevel(logging.ERROR)


def convert_to_plain_text(markdown: str) -> str:
    source = CODE_OR_MATH.sub(_escape_math, markdown)
    return collapse_whitespace(" ".join(map(_extract_text, _markdown.parse(source))))


def _escape_math(match: regex.Match[str]) -> str:
    """Return the matched math as Markdown that parses to literal text."""
    if match["ticks"]:
        return match[0]
    text = match["product_sign"] or _convert_formula(match["formula"])
    return _ASCII_PUNCTUATION.sub(r"\\\g<0>", text)


def _convert_formula(formula: str) -> str:
    """Return readable text, or nothing for a malformed formula."""
    try:
        return collapse_whitespace(_latex.latex_to_text(formula, tolerant_parsing=False))
    except Exception:  # pylatexenc also raises TypeError, IndexError and RecursionError.
        return ""


def _extract_text(token: Token) -> str:
    if token.children:
        return "".join(map(_extract_text, token.children))
    return " " if token.type in ("softbreak", "hardbreak") else token.content
