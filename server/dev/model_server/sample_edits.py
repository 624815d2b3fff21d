"""A few rule-based edits, so that the writing modes have changes to show."""

import re

_CORRECTIONS = {
    r"\b([Ss]he|[Hh]e|[Ii]t) (send|want|need|like|work|say|write)\b": r"\1 \2s",
    r"\b([Ss]he|[Hh]e|[Ii]t) don't\b": r"\1 doesn't",
    r"\b([Ww]e|[Tt]hey|[Yy]ou) was\b": r"\1 were",
    r"\b([2-9]|\d{2,}) (invoice|day|week|item|page|file|report)\b": r"\1 \2s",
    r"\b(could|should|would) of\b": r"\1 have",
    r"\bi\b": "I",
    r"\bteh\b": "the",
    r"\brecieve": "receive",
    r"\bdefinately\b": "definitely",
    r"\balot\b": "a lot",
}
_SYNONYMS = {
    "big": "large",
    "buy": "purchase",
    "but": "however",
    "help": "assist",
    "need": "require",
    "send": "forward",
    "show": "demonstrate",
    "start": "begin",
    "very": "extremely",
}
SUMMARY_SENTENCE_COUNT = 3


def correct_text(text: str) -> str:
    for pattern, replacement in _CORRECTIONS.items():
        text = re.sub(pattern, replacement, text)
    return text[:1].upper() + text[1:]


def paraphrase_text(text: str) -> str:
    return "In other words: " + re.sub(r"\w+", lambda word: _SYNONYMS.get(word[0], word[0]), text)


def summarize_text(text: str) -> str:
    sentences = re.split(r"(?<=[.!?])\s+", text)[:SUMMARY_SENTENCE_COUNT]
    return "\n".join(f"- {sentence}" for sentence in sentences)
