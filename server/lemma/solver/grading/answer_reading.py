"""Reads a final answer as a model or a student writes it."""

import re
from fractions import Fraction

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.grading.connectives import replace_connectives
from lemma.solver.reading.normalization import expand_plus_minus, normalize_numbers, normalize_text
from lemma.solver.reading.segmentation import read_formula
from lemma.solver.syntax.nodes import (
    ALL_NUMBERS,
    NO_SOLUTION,
    Conjunction,
    Constant,
    Disjunction,
    Node,
    Relation,
    Symbol,
    find_variables,
    replace_nodes,
)
from lemma.solver.verification.evaluation import REAL

NO_SOLUTION_PHRASE = re.compile(
    r"(?i)(?:[a-z] ?[∈=] ?)?(?:∅|ø|\{ ?\})|none|empty set"
    r"|(?:there (?:is|are) |the \w+ has )?no (?:real )?(?:solution|root)s?"
    r"|contradiction"
    r"|keine lösung|sin solución|no (?:hay|tiene) solución|(?:pas de|aucune) solution|sem solução"
    r"|nessuna soluzione|нет решений|无解|解なし"
)
ALL_NUMBERS_PHRASE = re.compile(
    r"(?i)(?:[a-z] ?∈ ?)?R|(?:all|any|every) (?:real )?(?:numbers?|values?(?: of [a-z])?)|all reals"
)
ANSWER_PREFIX = re.compile(
    r"(?i)^(?:(?:so|thus|therefore),? )?"
    r"(?:the (?:final )?(?:answer|result|solution set|solutions?|roots?) (?:is|are):? )?"
)
CONSTANT_NOTE = re.compile(
    r"(?i),? \(?where [ck] is (?:an?|the) (?:arbitrary )?constant(?: of integration)?\)?$"
)
APPROXIMATION = re.compile(r"(.*?[^\s(])\s*\(?\s*~([^=~()]*)\)?")
INTERVAL = re.compile(r"([(\[\]])(.+)[,;](.+)([)\]\[])|\{(.+)\}")
# Replaces the comma of 0,5 or 1,250 while a list is split at its other commas.
NUMBER_COMMA = "\0"


def normalize_answer(text: str) -> str:
    text = re.sub(r"^[\s*_]*(?:(?i:answer)[\s*]*:)?[\s*_]*|[\s*_.]*$", "", text)
    text = re.sub(r"(?<=\d)(?:\\,|\\ )(?=\d{3})", "", text)
    text = normalize_text(text.replace("&", " "))
    text = re.sub(r"^[\s*]+|[\s*.✅✓✔]+$", "", text)
    text = CONSTANT_NOTE.sub("", ANSWER_PREFIX.sub("", re.sub(r" (?=,)", "", text)))
    text = re.sub(
        r"\((?:about|approx(?:imately|\.)?) ", "(~", re.sub(r"^([a-z]) is ", r"\1 = ", text)
    )
    return re.sub(r"\b([a-z])_[({]?\d(?:, ?\d)?[)}]?", r"\1", text)


def split_top_level(text: str, separators: str) -> list[str]:
    parts, depth = [""], 0
    for character in text:
        depth += (character in "([{") - (character in ")]}")
        if character in separators and depth == 0:
            parts.append("")
        else:
            parts[-1] += character
    return [part.strip() for part in parts if part.strip()]


def parse_item(text: str, variables: list[str]) -> Node:
    """Parse one value or relation. Of "√2 ≈ 1.41" keep the exact part, if the decimal is right."""
    text = normalize_numbers(text.strip())
    match = APPROXIMATION.fullmatch(text)
    is_approximated = match is not None and match[1] not in variables
    constants: dict[Node, Node] = {Symbol(n): Constant(n) for n in "ei" if n not in variables}
    node = replace_nodes(read_formula(match[1] if match and is_approximated else text), constants)
    if match and is_approximated:
        require_rounding(node.right if isinstance(node, Relation) else node, match[2])
    return node


def require_rounding(exact: Node, decimal_text: str) -> None:
    """Require that `decimal_text` is `exact`, rounded or truncated."""
    value = None if find_variables(exact) else REAL.evaluate_node(exact)
    decimal = re.fullmatch(r"[-+]?\d+(?:\.(\d+))?", decimal_text.replace(" ", ""))
    if value is not None and not value.imag and decimal:
        scale = 10 ** len(decimal[1] or "")
        if Fraction(decimal[0]) * scale in (round(value * scale), int(value * scale)):
            return
    raise UnsupportedProblemError(f"text {decimal_text!r} does not approximate {exact}")


def get_written_values(item: Node, allowed_label: Node | None = None) -> tuple[Node, ...]:
    """Return the sides of `a = b = c`, without a label such as `x`."""
    if not isinstance(item, Relation):
        return (item,)
    if set(item.operators) != {"="}:
        raise UnsupportedProblemError(f"item {item} is not an exact value")
    return tuple(side for side in item.operands if side != allowed_label) or item.operands


def read_items(text: str, variables: list[str], splits_commas: bool) -> list[Node]:
    """Read a list such as "x = 1 or x = 4", "{1, 4}" or "x = 2 ± √3"."""
    text = re.sub(r"^(?:[A-Za-z] ?[∈=] ?)?\{(.*)\}$", r"\1", text, flags=re.DOTALL)
    if not splits_commas:
        text = re.sub(r"(?<=\d),(?=\d)", NUMBER_COMMA, text)
    text = replace_connectives(text, variables)
    text = re.sub(r"(=[^=]*[\d)]) +(?=[a-z] ?=)", r"\1; ", text)  # "x = 1 \\quad x = 4"
    parts = split_top_level(text, ",;&∨\n")
    signed = [variant for part in parts for variant in expand_plus_minus(part)]
    return [parse_item(part.replace(NUMBER_COMMA, ","), variables) for part in signed]


def read_statement(text: str, variable: Symbol) -> Node:
    """Read inequalities or intervals as a statement about `variable`."""
    if ALL_NUMBERS_PHRASE.fullmatch(text):
        return ALL_NUMBERS
    if NO_SOLUTION_PHRASE.fullmatch(text):
        return NO_SOLUTION
    text = re.sub(rf"^\{{ ?{variable.name} ?[|:](.*)\}}$", r"\1", text)
    names = [variable.name]
    if re.search("[<>]|!=", text):
        alternatives = split_top_level(replace_connectives(text, names), ",;∨\n")
        conjunctions = (
            Conjunction(tuple(parse_item(part, names) for part in alternative.split("&")))
            for alternative in alternatives
        )
        return Disjunction(tuple(conjunctions))
    text = re.sub(r"(?i)\b(?:inf(?:inity)?|oo)\b", "∞", re.sub(rf"^{variable.name} ?∈ ?", "", text))
    parts = re.split(r"∪|(?<=[)\]}]) ?(?:U|u|or) ?(?=[(\[{])", text)
    return Disjunction(tuple(read_interval(part.strip(), variable) for part in parts))


def read_interval(text: str, variable: Symbol) -> Node:
    match = INTERVAL.fullmatch(text)
    if match is None:
        item = parse_item(text, [variable.name])
        if not isinstance(item, Relation):
            raise UnsupportedProblemError(f"text {text!r} is not an interval")
        return item
    if re.search(r"^\[ ?-?∞|∞ ?\]$", text):
        raise UnsupportedProblemError(f"interval {text!r} includes infinity")
    if match[5]:
        return Relation((variable, parse_item(match[5], [])), ("=",))
    operators = ("<=" if match[1] == "[" else "<", "<=" if match[4] == "]" else "<")
    return Relation((parse_item(match[2], []), variable, parse_item(match[3], [])), operators)
