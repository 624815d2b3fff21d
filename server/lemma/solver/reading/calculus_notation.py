"""Rewrites d/dx, ∫ and lim as the words that the instruction grammar reads."""

import re

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.normalization import find_closing_bracket

VARIABLE = "[a-zθ]"
DIFFERENCE_QUOTIENT = re.compile(
    r"lim_?[({]?h→0[)}]? ?\(*f\(x ?\+ ?h\) ?- ?f\(x\)\)/\(?h\)*",
)
LEIBNIZ_OPERATOR = re.compile(
    rf"(?<![A-Za-z])d(?:\^[({{]?(\d)[)}}]?)? ?([A-Za-z])? ?/ ?d ?({VARIABLE})"
    r"(?:\^[({]?(\d)[)}]?)?(?![a-z])"
)
PRIME_NOTATION = re.compile(rf"\b([fghy])('+)(?![a-z'])(?:\((?:({VARIABLE})|(-?[\d.]+))\))?")
DIFFERENTIAL = re.compile(rf"[ *]*(?<![a-wyz])d ?({VARIABLE})(?![a-z])(?<!do)")
POINT = (
    r"[-+]? ?(?:\([^()]*\)|\(\([^()]*\)/\([^()]*\)\)|(?:[\d.]* ?pi ?|[\d.]+|∞|[a-z]\b)(?:/\d+)?)"
)
APPROACH = re.compile(
    rf"(?:as )?\b({VARIABLE}) ?(?:→|approaches|approaching|goes to|tends to(?:wards)?"
    r"|to(?= -?[\d∞]))"
    rf" ?({POINT})(?:\^?[({{]?([-+])[)}}]?(?=[ ,.?]|$)(?<! [-+]))?"
)
SIDES = {"+": " from right", "-": " from left", None: ""}


def replace_calculus_notation(text: str) -> str:
    text = DIFFERENCE_QUOTIENT.sub(" ", text)
    text = re.sub(r"^(\(.*\))'$", r"d/dx \1", re.sub(r"^int(?=[ _(])", "∫", text))
    text = LEIBNIZ_OPERATOR.sub(replace_leibniz_operator, text)
    text = PRIME_NOTATION.sub(replace_prime_notation, text)
    if re.search(r"(?i)∫|integra|antideriv", text):
        text = replace_integral(text)
    if re.search(r"(?i)\blim", text):
        text = replace_limit(text)
    return text


def describe_derivative(order: int) -> str:
    return " derivative" if order == 1 else f" {order}th derivative"


def replace_leibniz_operator(match: re.Match[str]) -> str:
    order, function, variable, denominator_order = match.groups()
    if order != denominator_order:
        raise UnsupportedProblemError(f"derivative {match[0]!r} has two different orders")
    body = match.string[match.end() :].lstrip()
    if body.startswith(("(", "[")) and re.match(r" ?[-+]", body[find_closing_bracket(body) + 1 :]):
        raise UnsupportedProblemError("the derivative applies to only a part of the expression")
    words = describe_derivative(int(order or 1))
    return f"{words} of {function} wrt {variable}; " if function else f"{words} wrt {variable}; "


def replace_prime_notation(match: re.Match[str]) -> str:
    function, primes, variable, point = match.groups()
    suffix = f" wrt {variable}" if variable else f" at {point}" if point else ""
    return f"{describe_derivative(len(primes))} of {function}{suffix}; "


def split_script(text: str) -> tuple[str, str]:
    """Split `text` after the subscript or superscript at its start."""
    if text.startswith(("(", "{")):
        end = find_closing_bracket(text)
        return text[1:end], text[end + 1 :]
    if script := re.match(r" ?-?(?:[\d.]+|pi|∞|[a-z])", text):
        return script[0], text[script.end() :]
    raise UnsupportedProblemError(f"text {text!r} does not start with a subscript or superscript")


def replace_integral(text: str) -> str:
    before, sign, after = text.partition("∫")
    bounds = {}
    while after.startswith(("_", "^")):
        marker = after[0]
        bounds[marker], after = split_script(after[1:])
    if len(bounds) == 1:
        raise UnsupportedProblemError("the integral has only one bound")
    if sign:
        interval = f" from {bounds['_']} to {bounds['^']}" if bounds else ""
        text = f"{before} integral{interval}; {after}"
    differentials = list(DIFFERENTIAL.finditer(text))
    if not differentials:
        return text
    match = differentials[-1]
    before, after = text[: match.start()], text[match.end() :]
    if not re.match(r"\)?/", after):
        return f"{before} wrt {match[1]}; {after}"
    # The differential is in a numerator, as in ∫ dx/x.
    numerator = " 1" if re.search(r"(?:[;(]|of|ate) *$", before) else ""
    body, end, *_ = re.split(r"(?s)( from .*|[.?\s]*\Z)", after, maxsplit=1)
    return f"{before}{numerator}{body} wrt {match[1]}; {end}"


def replace_limit(text: str) -> str:
    def describe_approach(match: re.Match[str]) -> str:
        return f" as {match[1]} approaches {match[2]}{SIDES[match[3]]}; "

    if operator := re.search(r"(?i)\blim ?_? ?(?=[({][a-zθ] ?→)", text):
        approach, body = split_script(text[operator.end() :])
        match = APPROACH.fullmatch(approach.strip())
        if match is None:
            raise UnsupportedProblemError(f"limit subscript {approach!r} is not supported")
        return f"{text[: operator.start()]} limit {describe_approach(match)}{body}"
    return APPROACH.sub(describe_approach, re.sub(r"(?i)\blim(?![a-z])_?", "limit ", text))
