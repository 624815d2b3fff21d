"""Turns a message into a `Request`."""

import re
from dataclasses import replace

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading import (
    calculus_instructions,
    equation_instructions,
    expression_instructions,
    number_instructions,
    operation_instructions,
    rounding_instructions,
)
from lemma.solver.reading.calculus_notation import replace_calculus_notation
from lemma.solver.reading.clauses import remove_clauses
from lemma.solver.reading.conversions import read_conversion
from lemma.solver.reading.dictation import replace_dictation
from lemma.solver.reading.instructions import match_instruction
from lemma.solver.reading.interpretation import interpret_request
from lemma.solver.reading.normalization import normalize_numbers, normalize_text
from lemma.solver.reading.prose import normalize_prose, normalize_worksheet_notation
from lemma.solver.reading.request import FORMAT_OPTIONS, Option, Request
from lemma.solver.reading.segmentation import segment_text
from lemma.solver.reading.working import read_working, separate_roots

GRAMMARS = [
    module.GRAMMAR
    for module in (
        expression_instructions,
        operation_instructions,
        rounding_instructions,
        equation_instructions,
        number_instructions,
        calculus_instructions,
    )
]
NOT_ARITHMETIC = re.compile(
    r"""(?:what(?:\ is|'?s)\ )?(?:
      24/7(?:/365)? | [79]/11 | 50[/-]50 | 20/20 | 7-11 | 9-5    # idioms
    | 5/5 | 10/10 | \d-0 | \d{3}(?:\(\w\))+                      # ratings, scores and statutes
    | \d{1,2}([/.-])\d{1,2}\1(?:\d\d){1,2}(?<!/10)               # dates
    | \d{4}([/.-])\d{1,2}\2\d{1,2} | \d{1,2}/(?:19|20)\d\d
    | (?:19|20)\d\d-(?:(?:19|20)\d\d|\d\d)                       # year ranges
    | \+\d{1,3}[ (-][\d ()-]{6,} | \(\d{2,4}\)\ ?\d{3,4}-\d{4}   # phone and ID numbers
    | \d{3}-\d{4} | \d{5}-\d{4} | (?=[\d-]{9})\d+(?:-\d+){2,}
    )""",
    re.VERBOSE | re.IGNORECASE,
)
# "So 2x = 8?" asks about the previous answer.
FOLLOW_UP = re.compile(r"(?i)(?:ok(?:ay)?,? )?so,? (?!.*[a-z]{3}).*\?")


def read_request(message: str) -> Request:
    text = normalize_text(message)
    if NOT_ARITHMETIC.fullmatch(text.rstrip(".?!")):
        raise UnsupportedProblemError(f"text {text!r} is a date, an identifier or an idiom")
    if FOLLOW_UP.fullmatch(text) or len(set(re.findall("[$€£]", message))) > 1:
        raise UnsupportedProblemError(f"text {text!r} needs the chat or an exchange rate")
    text = separate_roots(text)
    text = replace_dictation(normalize_numbers(normalize_prose(text)))
    request = read_conversion(text) or read_working(text) or read_instruction(text)
    return interpret_request(request, message)


def read_instruction(text: str) -> Request:
    text = normalize_worksheet_notation(text)
    sentence = segment_text(replace_calculus_notation(text))
    template, options = remove_clauses(sentence.template)
    request = match_instruction(GRAMMARS, template, sentence.formulas)
    options |= request.options
    named_forms = options & {*FORMAT_OPTIONS, Option.SIMPLEST_FORM, Option.COMPLEX}
    if Option.REQUIRES_FORMAT in options and not named_forms:
        raise UnsupportedProblemError("the instruction names no form to write the value in")
    return replace(request, options=frozenset(options))
