"""Joins a truncated answer and its continuation."""

import regex

_BLOCK_START = regex.compile(r"\d+[.)] |[-*] |#+ |Answer:")
# Chat models begin a reply without the space that belongs between two words.
_WORD_END = regex.compile(r"[[\p{L}.,;:!?]--[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}]]", regex.V1)


def join_continuation(prefix: str, continuation: str) -> str:
    if not prefix or prefix[-1].isspace():
        return prefix + continuation
    if _BLOCK_START.match(continuation):
        return f"{prefix}\n\n{continuation}"
    if _WORD_END.match(prefix[-1]) and continuation[0].isalpha():
        return f"{prefix} {continuation}"
    return prefix + continuation
