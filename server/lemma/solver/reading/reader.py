"""Turns a message into a `Request`."""

import re
from dataclasses import replace

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading import (
    calculus_instructions,
    equation_instructions,
    expression_instructions,
    number_instructions,
)
from lemma.solver.reading.calculus_notation import replace_calculus_notation
from lemma.solver.reading.clauses import remove_clauses
from lemma.solver.reading.conversions import read_conversion
from lemma.solver.reading.dictation import replace_dictation
from lemma.solver.reading.instructions import match_instruction
from lemma.solver.reading.interpretation import interpret_request
from lemma.solver.reading.normalization import normalize_numbers, normalize_text
from lemma.solver.reading.request import FORMAT_OPTIONS, Option, Request
from lemma.solver.reading.segmentation import FUNCTION, segment_text
from lemma.solver.reading.working import LINE_LABEL, read_working

GRAMMARS = [
    module.GRAMMAR
    for module in (
        expression_instructions,
        equation_instructions,
        number_instructions,
        calculus_instructions,
    )
]
NOT_ARITHMETIC = re.compile(
    r"""
      24/7(?:/365)? | 9/11 | 50[/-]50 | 20/20 | 7-11 | 9-5       # idioms
    | \d{1,2}([/.-])\d{1,2}\1(?:\d\d){1,2}(?<!/10)               # dates
    | \d{4}([/.-])\d{1,2}\2\d{1,2} | \d{1,2}/(?:19|20)\d\d
    | (?:19|20)\d\d-(?:(?:19|20)\d\d|\d\d)                       # year ranges
    | \+\d{1,3}[ (-][\d ()-]{6,} | \(\d{2,4}\)\ ?\d{3,4}-\d{4}   # phone and ID numbers
    | \d{3}-\d{4} | \d{5}-\d{4} | (?=[\d-]{9})\d+(?:-\d+){2,}
    """,
    re.VERBOSE,
)
EXERCISE_LABEL = re.compile(
    r"(?i)^(?:(?:q|question|problem|exercise|ex|no|task|#)\.? ?#?\d+[a-z]?[.:)]"
    r"|\(?\d{1,3}[a-z]?\)(?<!\(\d\))|\(?[a-h]\)|\(\d\)(?= [A-Za-z]{4})|\d{1,3}[a-z]?\.|[-*] (?=[A-Za-z]{4}))"
    r" +(?![*/^=÷]|[-+] )"
)
BLANK_RESULT = re.compile(r"= ?(?:\?+|_+|what\??)? ?\.?$")
VARIABLE_QUERY = re.compile(r"[,;.\n ] ?([a-z]) ?= ?\?+$")


def read_request(message: str) -> Request:
    text = normalize_text(message)
    if NOT_ARITHMETIC.fullmatch(text.rstrip(".?!")):
        raise UnsupportedProblemError(f"text {text!r} is a date, an identifier or an idiom")
    text = replace_dictation(normalize_numbers(normalize_prose(text)))
    request = read_conversion(text) or read_working(text) or read_instruction(text)
    return interpret_request(request, message)


def normalize_prose(text: str) -> str:
    """Remove the capitals, hyphens, brackets and emoji that belong to the words."""
    if text.isupper() and re.search(r"[A-Z]{4}", text):
        text = text.lower()
    if len(LINE_LABEL.findall(text)) < 2:
        text = EXERCISE_LABEL.sub("", text)
    text = re.sub(r"[\U0001f300-\U0001faff☺]| :\)$|^\*\*|\*\*$", " ", text).strip()
    text = re.sub(r"(?i)\bw\.r\.t\.?", "wrt", text).replace("ô", "o").replace(" & ", " and ")
    text = re.sub(r"(?i)\bl'(?=hopital)", "l", text)
    text = re.sub(r"(?i)\b(can|could) u\b", r"\1 you", text)
    text = re.sub(r"(?i)\bwhat ?% ?", "what percent ", text)
    text = re.sub(r"(?i)\b(one-to-one|step-by-step|[a-z]-values)\b", remove_hyphens, text)
    text = re.sub(r"(?i)\b(?:square|zero|cross|fourth|anti)-(?=[a-z]{4})", remove_hyphens, text)
    text = re.sub(
        rf"(?i)\((?!{FUNCTION})((?:[a-z]{{4,}} [a-z .,]+|lc[dm]|gc[df]))\)", r" \1 ", text
    )
    if re.search(r"(?i)gc[df]|hcf|lcm|common", text):
        text = re.sub(r"(?i)\b(gc[df]|hcf|lcm) ?\(([^()]*)\)", r"\1 of \2", text)
        text = text if re.search(r", | and ", text) else text.replace(",", ", ")
    return text


def remove_hyphens(match: re.Match[str]) -> str:
    return match[0].replace("-", " ")


def read_instruction(text: str) -> Request:
    text = VARIABLE_QUERY.sub(r"; find \1", text)
    if text.count("=") == 1 or re.search(r"= ?\?", text):
        text = BLANK_RESULT.sub(" equals", text)
    if "=" in text and re.search(r"(?<![a-z])[a-z](?![a-z])", text):
        text = text.rstrip("!")
    text = re.sub(
        r"(?<=[\d)]) : (?=[-\d(])|(?<=\d):(?![0-5]\d\b)(?=\d.*[-+*=]|\d.* equals)", "÷", text
    )
    text = re.sub(r"(?i)(?<=\d) ?(?:degrees?|deg)\b", "°", text)
    text = re.sub(r"^\{([^{}]*=[^{}]*)\}?$", r"\1", text)
    sentence = segment_text(replace_calculus_notation(text))
    template, options = remove_clauses(sentence.template)
    request = match_instruction(GRAMMARS, template, sentence.formulas)
    options |= request.options
    if options & FORMAT_OPTIONS:
        options.discard(Option.IMPLICIT)
    elif Option.REQUIRES_FORMAT in options:
        raise UnsupportedProblemError("the ratio has no requested format")
    return replace(request, options=frozenset(options))
