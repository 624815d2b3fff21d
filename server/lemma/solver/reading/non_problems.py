"""Rejects text that parses as math but is not meant as a problem on its own."""

import re

from lemma.solver.errors import UnsupportedProblemError

# Matches a whole message. The same digits are arithmetic in a longer formula, or with spaces.
NOT_ARITHMETIC = re.compile(
    r"""(?ix)(?:what(?:\ is|'?s)\ )?(?:
      24/7(?:/365)? | [79]/11 | 50[/-]50 | 20/20 | 7-11 | 9-5    # idioms
    | 5/5 | 10/10 | \d{1,2}-0 | \d{3}(?:\(\w\))+                 # ratings, scores and statutes
    | \d{1,2}([/.-])\d{1,2}\1(?:\d\d){1,2}(?<!/10)               # dates
    | \d{4}([/.-])\d{1,2}\2\d{1,2} | \d{1,2}/(?:19|20)\d\d
    | (?:19|20)\d\d-(?:(?:19|20)\d\d|\d\d)                       # year ranges
    | \+\d{1,3}[ (-][\d ()-]{6,}                                 # phone and ID numbers
    | (?:1[ -]?)?(?:\(\d{2,4}\)[ -]?|\d{3}\ )\d{3,4}-\d{4}
    | \d{3}-\d{4} | \d{5}-\d{4} | (?=[\d-]{9})\d+(?:-\d+){2,}
    )"""
)
# Matches anywhere, as in "12/25/2024 + 30".
FULL_DATE = re.compile(
    r"""(?x)\b(?:
      [0-3]?\d([/-])[0-3]?\d\1(?:19|20)\d\d
    | (?:19|20)\d\d([/-])(?:0\d|1[0-2])\2[0-3]\d
    )\b"""
)
# "So 2x = 8?" asks about the previous answer.
FOLLOW_UP = re.compile(r"(?i)(?:ok(?:ay)?,? )?so,? (?!.*[a-z]{3}).*\?")


def reject_non_problem(text: str, message: str) -> None:
    """`text` is `message` after `normalize_text`, which removes currency signs."""
    if NOT_ARITHMETIC.fullmatch(text.rstrip(".?!")) or FULL_DATE.search(text):
        raise UnsupportedProblemError(f"text {text!r} has a date, an identifier or an idiom")
    if FOLLOW_UP.fullmatch(text):
        raise UnsupportedProblemError(f"text {text!r} refers to an earlier message")
    if len(set(re.findall("[$€£]", message))) > 1:
        raise UnsupportedProblemError(f"message {message!r} has several currencies")
