"""Converts an answer's Markdown and LaTeX to one line of plain text, for previews and search."""

import logging
import re

import regex
from markdown_it import MarkdownIt
from markdown_it.token import Token
from pylatexenc.latex2text import LatexNodes2Text

from lemma.text import collapse_whitespace

# Parsing dense markup takes up to 30 ms per 1,000 characters, and an answer can have 200,000.
MAX_PARSED_LENGTH = 10_000

# Code is matched first, so that delimiters inside it stay literal; a stopped answer can leave its
# fence open. A single `$` opens a formula only before a non-space, and closes it only after a
# non-space and not before a digit, so that prices stay literal. An asterisk between two operands
# is multiplication, not emphasis.
CODE_OR_MATH = regex.compile(
    r"""(?<!`)(?P<ticks>`++).*?(?<!`)(?P=ticks)(?!`)
    | (?P<ticks>```).*
    | (?P<product_sign>(?<=[A-Za-z\d)])\*(?=[A-Za-z\d(]))
    | \$\$(?P<formula>.+?)\$\$
    | \\\[(?P<formula>.+?)\\\]
    | \\\((?P<formula>.+?)\\\)
    | (?<!\\)\$(?P<formula>[^\s$](?:[^$\n]*[^\s$])?)\$(?!\d)""",
    regex.DOTALL | regex.VERBOSE,
)
_ASCII_PUNCTUATION = re.compile(r"[!-/:-@\[-`{-~]")
_TABLE = re.compile(
    r"""^(?P<header>[^|\n]*+\|.*\n)
    (?=.*\|)(?=.*-)[-:|>\ ]++$  # The delimiter row.
    (?P<rows>(?:\n.*\|.*)*)""",
    re.MULTILINE | re.VERBOSE,
)
_CELL_SEPARATOR = re.compile(r"(?<!\\)\|")

# The table rule pads each row to the header's width, so a short text can have 65,000 cells.
_markdown = MarkdownIt("js-default").disable("table")
_latex = LatexNodes2Text(strict_latex_spaces={"between-latex-constructs": True})
# Its warnings quote the formula, which is a user's text.
logging.getLogger("pylatexenc").setLevel(logging.ERROR)


def convert_to_plain_text(markdown: str) -> str:
    """Lines that end beyond `MAX_PARSED_LENGTH` keep their markup, and are still searchable."""
    parsed_length = len(markdown)
    if parsed_length > MAX_PARSED_LENGTH:
        parsed_length = markdown.rfind("\n", 0, MAX_PARSED_LENGTH) + 1
    source = CODE_OR_MATH.sub(_escape_math, markdown[:parsed_length])
    tokens = _markdown.parse(_TABLE.sub(_flatten_table, source))
    return collapse_whitespace(" ".join([*map(_extract_text, tokens), markdown[parsed_length:]]))


def _escape_math(match: regex.Match[str]) -> str:
    """Return the matched math as Markdown that parses to literal text."""
    if match["ticks"]:
        return match[0]
    text = match["product_sign"] or _convert_formula(match["formula"])
    return _ASCII_PUNCTUATION.sub(r"\\\g<0>", text)


def _convert_formula(formula: str) -> str:
    """Return readable text, or nothing for a malformed formula."""
    if "\\" not in formula and "{" not in formula:
        return collapse_whitespace(formula)
    try:
        return collapse_whitespace(_latex.latex_to_text(formula, tolerant_parsing=False))
    except Exception:  # pylatexenc also raises TypeError, IndexError and RecursionError.
        return ""


def _flatten_table(table: re.Match[str]) -> str:
    """Return the cells as one line, so that no row starts a list or a heading."""
    return collapse_whitespace(_CELL_SEPARATOR.sub(" ", table["header"] + table["rows"]))


def _extract_text(token: Token) -> str:
    if token.children:
        return "".join(map(_extract_text, token.children))
    return " " if token.type in ("softbreak", "hardbreak") else token.content
