"""Splits a message into words and formulas."""

import re
from dataclasses import dataclass

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import Node, Relation, Symbol
from lemma.solver.syntax.parser import parse_formula

FUNCTION = r"(?:arc|a)?(?:sin|cos|tan)h?|sec|csc|cot|sqrt|cbrt|qdrt|root|abs|exp|ln|log|pi"
FUNCTION_RUN = re.compile(rf"[a-z]?(?:(?:{FUNCTION})[xytθ]?)+(?<!cost)", re.IGNORECASE)
TOKEN = re.compile(
    r"\d+(?:st|nd|rd|th)\b|[A-Za-z]+(?:'[a-z]{1,2}\b)?|\d*\.\d+(?<![A-Za-z]\.\d)|\d+|[^ ]"
)
SHORT_WORDS = frozenset(
    re.findall(
        r"\w+",
        "ac add aid all am an and any are as at be big by can did do for gcd gcf get got hcf hey hi"
        " how if in is it its lcd lcm let log me mod my no not now of off ok on one or out per pls"
        " plz put set so sum the thx to try two ty up us use via we who why wrt you",
    )
)
# A word that follows a variable ("for a and b"), and never the article "a" or the pronoun "I".
CONNECTIVES = frozenset(
    re.findall(
        r"\w+",
        "and approaches as at by for from given if in is of or please so such to using when where"
        " with wrt",
    )
)
UNIT_SYMBOLS = frozenset(
    ["km", "cm", "mm", "kg", "ml", "ft", "lb", "lbs", "oz", "hr", "hrs", "min"]
)
MATH_SIGNS = frozenset("+-*/÷^=<>~()[]{}|%°!_∞θ")
BINARY_OPERATORS = frozenset("+-*/÷^=<>")
PUNCTUATION = frozenset(".,:;?!\n'")
AMBIGUOUS_FORMULA = re.compile(
    r"""(?x)
      \b0x\d               # a hexadecimal number
    | \^\d+\ +\d+/\d       # x^2 1/2
    | \blog(?:2|10)[a-z]   # log2x may be log₂(x) or log(2x)
    """
)


@dataclass(frozen=True)
class Sentence:
    """A message as a template, such as "solve R0 for V1 ", and the formulas that it indexes.

    The letter of a placeholder is R for a relation, V for a lone variable and E otherwise.
    """

    template: str
    formulas: tuple[Node, ...]


def segment_text(text: str) -> Sentence:
    if re.search(r"[\d)]!!|(?<![A-Za-z'])[a-z]!(?!=)", text):
        raise UnsupportedProblemError("'!' may be a factorial or an exclamation")
    tokens = list(TOKEN.finditer(text))
    parts: list[str | slice] = []
    depth, follows_math = 0, False
    for index, token in enumerate(tokens):
        is_math = is_math_token(tokens, index, follows_math) or (token[0] == "," and depth > 0)
        if is_math:
            depth += (token[0] in "([{") - (token[0] in ")]}")
            previous = parts.pop() if follows_math else slice(token.start(), None)
            assert isinstance(previous, slice)
            parts.append(slice(previous.start, token.end()))
        elif token[0] not in PUNCTUATION:
            parts.append(token[0].lower().replace("'", ""))
        follows_math = is_math
    words, formulas = [], list[Node]()
    for part in parts:
        if isinstance(part, slice):
            formulas.append(read_formula(text[part]))
            part = f"{get_placeholder_letter(formulas[-1])}{len(formulas) - 1}"
        words.append(part)
    return Sentence("".join(f"{word} " for word in words), tuple(formulas))


def get_placeholder_letter(formula: Node) -> str:
    return "R" if isinstance(formula, Relation) else "V" if isinstance(formula, Symbol) else "E"


def is_math_token(tokens: list[re.Match[str]], index: int, follows_math: bool) -> bool:
    token = tokens[index][0]
    previous = tokens[index - 1][0] if index else ""
    following = tokens[index + 1][0] if index + 1 < len(tokens) else ""
    if token == "!":
        return following == "=" or (follows_math and (previous.isdecimal() or previous == ")"))
    if token in MATH_SIGNS or token.replace(".", "").isdecimal():
        return True
    if not (token.isascii() and token.isalpha()):
        return False
    if len(token) == 1:
        is_english = token in "aAiI" and not follows_math and is_word(following)
        return not is_english or following.lower() in CONNECTIVES
    if token.lower() == "root":
        return following == "("
    if FUNCTION_RUN.fullmatch(token):
        return token.lower() == "pi" or not is_word(following) or follows_math
    is_attached = follows_math and tokens[index - 1].end() == tokens[index].start()
    has_operator = previous in BINARY_OPERATORS or following in BINARY_OPERATORS - {"-"}
    if token.lower() in SHORT_WORDS:
        return len(token) == 2 and (has_operator or (is_attached and previous not in ")%"))
    return is_variable_product(token, previous, is_attached)


def is_word(token: str) -> bool:
    return len(token) > 1 and token[0].isalpha() and not FUNCTION_RUN.fullmatch(token)


def is_variable_product(letters: str, previous: str, is_attached: bool) -> bool:
    """Tell "3xy" from "3 km" and from "3cats"."""
    if len(set(letters)) < len(letters):
        return False
    if previous[-1:].isdecimal() and letters.lower() in UNIT_SYMBOLS:
        return False
    if len(letters) == 2:
        return True
    is_alphabetical = list(letters) == sorted(letters)
    if len(letters) == 3:
        return is_alphabetical or not re.search(r"(?i)[aeiou]", letters[1:]) or is_attached
    return is_alphabetical and is_attached


def read_formula(text: str) -> Node:
    """Parse `text` after resolving the habits of typed math."""
    text = re.sub(rf"(?i){FUNCTION}|[XY]", lambda match: match[0].lower(), text)
    text = replace_times_letter(text)
    text = re.sub(r"\blog(\d+) ?(?=\(| \d)", r"log_\1 ", text)
    text = re.sub(r"log_(\d+)(?= +\d+/)", r"log_(\1)", text)  # log_2 1/8 has no mixed number.
    text = re.sub(r"(sqrt|cbrt|sin|cos|tan) *(- ?[\d.]+°?)", r"\1(\2)", text)
    # Nobody means e²·x by e^2x, or 2³·x by 2^3x.
    text = re.sub(r"((?<![a-z])e|\d|(?<=x)e) ?\^ ?(-?\d+[a-z])(?![a-z(^])", r"\1^(\2)", text)
    if AMBIGUOUS_FORMULA.search(text):
        raise UnsupportedProblemError(f"formula {text!r} is ambiguous")
    return parse_formula(text)


def replace_times_letter(text: str) -> str:
    """Read the x of "6 x 7" as a multiplication sign."""
    text = re.sub(r"(?<=[\d)%]) x (?=\.?\d)", "*", text)
    numeric = re.sub(r"(?<=[\d)%])(?: ?x ?(?=\.?\d)| x (?=\(|-\d))", "*", text)
    has_variable = re.search(r"[A-Za-z]", re.sub(FUNCTION, "", numeric))
    return text if has_variable or "=" in text else numeric
