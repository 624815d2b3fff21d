"""Text operations that count characters as users see them (grapheme clusters)."""

import re

import regex

# Tab and line feed stay. PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
# These two run for each streamed token, where `regex` would release the GIL on every call.
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufeff]")
_LINE_BREAKS = re.compile(r"\r\n|[\r\v\f\x85\u2028\u2029]")
# Unicode's stream-safe limit. Normalizing a longer run of marks takes quadratic time.
_EXCESS_MARKS = regex.compile(r"([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+")
_VISIBLE_CHARACTER = regex.compile(r"[^\s\p{Cf}]")
_GRAPHEME = regex.compile(r"\X")


def remove_control_characters(text: str) -> str:
    """Return `text` with every kind of line break as a line feed, and no other control."""
    return _CONTROL_CHARACTERS.sub("", _LINE_BREAKS.sub("\n", text))


def clean_text(text: str) -> str:
    """Return typed or pasted `text` ready to store. It is empty if nothing of it is visible."""
    text = _EXCESS_MARKS.sub(r"\1", remove_control_characters(text)).strip()
    return text if _VISIBLE_CHARACTER.search(text) else ""


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def truncate_graphemes(text: str, max_length: int) -> str:
    for index, match in enumerate(_GRAPHEME.finditer(text)):
        if index == max_length:
            return text[: match.start()]
    return text
