"""Turns a message into a `Request`."""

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
from lemma.solver.reading.non_problems import reject_non_problem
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


def read_request(message: str) -> Request:
    text = normalize_text(message)
    reject_non_problem(text, message)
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
