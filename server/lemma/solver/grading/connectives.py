"""Finds the words for "and" and "or" between the formulas of an answer, in many languages."""

import re

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.segmentation import FUNCTION_RUN

AND_WORDS = frozenset(
    re.findall(
        r"\S+",
        "∧ and und et en y e i a og och ja és și ve dan và at και и і та و ו और এবং 且 和 与 及"
        " かつ と および 그리고 및 และ",
    )
)
OR_WORDS = frozenset(
    re.findall(
        r"\S+",
        "∨ or oder bzw ou o u of oppure eller tai lub albo nebo alebo vagy sau veya atau hoặc ili"
        " ή или або чи أو یا או या অথবা 或 或者 または 또는 หรือ",
    )
)
# A run of Latin letters, a run in another script, or a logical sign.
WORD = re.compile("[A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ]+|[\u0400-\u1dff\u3001-\ud7af]+|ή|και|[∨∧]")


def replace_connectives(text: str, variables: list[str]) -> str:
    """Replace "and" by "&" and "or" by "∨". Any other word could reverse the meaning."""

    def replace_word(match: re.Match[str]) -> str:
        word, before, after = match[0], match.string[: match.start()], match.string[match.end() :]
        is_spaced = re.search(r"[\w)\]}|],?\s+$", before) and re.match(r"\s+[-\w(±]", after)
        # Spanish "o" and "y", Italian "e" and Polish "i" stand directly before a new relation.
        is_letter = len(word) == 1 and is_spaced and re.match(r"\s+[a-z] ?[=<>]", after)
        if is_formula_word(word, variables) and not is_letter:
            return word
        if not (before.strip() and after.strip()) or word.lower() not in AND_WORDS | OR_WORDS:
            raise UnsupportedProblemError(f"word {word!r} does not join two formulas")
        return " & " if word.lower() in AND_WORDS else " ∨ "

    return WORD.sub(replace_word, text)


def is_formula_word(word: str, variables: list[str]) -> bool:
    is_product = len(word) == 1 or set(word) <= {*variables, "e", "i"}
    return word.isascii() and (is_product or FUNCTION_RUN.fullmatch(word) is not None)
