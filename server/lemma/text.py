"""Text operations that count characters as users see them (grapheme clusters)."""

import regex

# Tab and line feed stay. PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
_CONTROL_CHARACTERS = regex.compile(r"[[\p{Cc}\p{Cs}\ufeff]--[\t\n]]", regex.VERSION1)
_LINE_BREAKS = regex.compile(r"\r\n|[\r\v\f\x85\u2028\u2029]")
_GRAPHEME = regex.compile(r"\X")


def remove_control_characters(text: str) -> str:
    """Return `text` with every kind of line break as a line feed, and no other control."""
    return _CONTROL_CHARACTERS.sub("", _LINE_BREAKS.sub("\n", text))


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def count_graphemes(text: str) -> int:
    return len(_GRAPHEME.findall(text))


def truncate_graphemes(text: str, max_length: int) -> str:
    for index, match in enumerate(_GRAPHEME.finditer(text)):
        if index == max_length:
            return text[: match.start()]
    return text
