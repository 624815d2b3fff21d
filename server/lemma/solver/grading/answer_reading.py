"""Reads a final answer as a model or a student writes it."""

import re

from lemma.solver.algebra.conversion import Expression
from lemma.solver.algebra.real_sets import REAL_LINE, create_set
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.grading.rounding import Side, is_rounding, parse_side
from lemma.solver.reading.normalization import normalize_numbers, normalize_text
from lemma.solver.reading.segmentation import FUNCTION_RUN, read_formula
from lemma.solver.syntax.nodes import (
    Conjunction,
    Constant,
    Disjunction,
    Node,
    Relation,
    Symbol,
    find_variables,
    replace_nodes,
)
from lemma.solver.verification.evaluation import FLOAT

NO_SOLUTION = re.compile(
    r"(?i)(?:[a-z] ?[∈=] ?)?(?:∅|ø|\{ ?\})|none|empty set"
    r"|(?:there (?:is|are) )?no (?:real )?(?:solution|root)s?"
    r"|keine lösung|sin solución|no (?:hay|tiene) solución|(?:pas de|aucune) solution|sem solução"
    r"|nessuna soluzione|нет решений|无解|解なし"
)
ALL_NUMBERS = re.compile(
    r"(?i)(?:[a-z] ?∈ ?)?R|(?:all|any|every) (?:real )?(?:numbers?|values?(?: of [a-z])?)|all reals"
    r"|infinitely many(?: solutions)?|identity"
)
NEGATIONS = frozenset(["not", "no", "nicht", "pas", "non", "não", "не", "but", "except"])
AND_WORDS = frozenset(["and", "und", "et", "en", "y", "e", "и", "且", "∧"])
# A run of Latin letters, a run in another script, or a logical sign.
WORD = re.compile("[A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ]+|[\u0400-\u1dff\u3001-\ud7af]+|ή|και|[∨∧]")
APPROXIMATION = re.compile(r"(.*?[^\s(])\s*\(?\s*~([^=~()]*)\)?")
INTERVAL = re.compile(r"([(\[\]])(.+)[,;](.+)([)\]\[])|\{(.+)\}")


def normalize_answer(text: str) -> str:
    text = re.sub(r"^[\s*_]*(?:(?i:answer)[\s*]*:)?[\s*_]*|[\s*_.]*$", "", text)
    text = re.sub(r"(?<=\d)(?:\\,|\\ )(?=\d{3})", "", text)
    text = normalize_text(text.replace("&", " "))
    text = re.sub(r"^[\s*]+|[\s*.]+$", "", text)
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


def replace_connectives(text: str, variables: list[str]) -> str:
    """Replace each word between two formulas, in any language, by "&" for "and" or by ";"."""

    def replace_word(match: re.Match[str]) -> str:
        word, before, after = match[0], match.string[: match.start()], match.string[match.end() :]
        is_spaced = re.search(r"[\w)\]}|],?\s+$", before) and re.match(r"\s+[-\w(±]", after)
        # Spanish "o" and "y", Italian "e" and Polish "i" stand directly before a new relation.
        is_letter = len(word) == 1 and is_spaced and re.match(r"\s+[a-z] ?[=<>]", after)
        if is_formula_word(word, variables) and not is_letter:
            return word
        if not (before.strip() and after.strip()) or word.lower() in NEGATIONS:
            raise UnsupportedProblemError(f"word {word!r} does not join two formulas")
        return " & " if word.lower() in AND_WORDS else " ; "

    return WORD.sub(replace_word, text)


def is_formula_word(word: str, variables: list[str]) -> bool:
    is_product = len(word) == 1 or set(word) <= {*variables, "e", "i"}
    return word.isascii() and (is_product or FUNCTION_RUN.fullmatch(word) is not None)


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
    value = None if find_variables(exact) else FLOAT.evaluate_node(exact)
    decimal = parse_side(decimal_text)
    if (
        value is None
        or value.imag
        or not decimal
        or not is_rounding(Side("", exact, value), decimal)
    ):
        raise UnsupportedProblemError(f"text {decimal_text!r} does not approximate {exact}")


def read_items(text: str, variables: list[str], splits_commas: bool) -> list[Node]:
    """Read a list such as "x = 1 or x = 4", "{1, 4}" or "x = 2 ± √3"."""
    text = re.sub(r"^(?:[A-Za-z] ?[∈=] ?)?\{(.*)\}$", r"\1", text, flags=re.DOTALL)
    if not splits_commas:
        text = re.sub(r"(?<=\d),(?=\d)", "\0", text)
    parts = split_top_level(replace_connectives(text, variables), ",;&\n")
    signed = [part.replace("±", sign) for part in parts for sign in ("+-" if "±" in part else "+")]
    return [parse_item(part.replace("\0", ","), variables) for part in signed]


def read_real_set(text: str, variable: Symbol) -> Expression:
    if ALL_NUMBERS.fullmatch(text):
        return REAL_LINE
    if NO_SOLUTION.fullmatch(text):
        return create_set(Disjunction(()), variable)
    text = re.sub(rf"^\{{ ?{variable.name} ?[|:](.*)\}}$", r"\1", text)
    names = [variable.name]
    if re.search("[<>]|!=", text):
        alternatives = split_top_level(replace_connectives(text, names), ",;\n")
        conjunctions = (
            Conjunction(tuple(parse_item(part, names) for part in alternative.split("&")))
            for alternative in alternatives
        )
        return create_set(Disjunction(tuple(conjunctions)), variable)
    text = re.sub(r"(?i)\b(?:inf(?:inity)?|oo)\b", "∞", re.sub(r"^[A-Za-z] ?∈ ?", "", text))
    parts = re.split(r"∪|(?<=[)\]}]) ?(?:U|u|or) ?(?=[(\[{])", text)
    return create_set(
        Disjunction(tuple(read_interval(p.strip(), variable) for p in parts)), variable
    )


def read_interval(text: str, variable: Symbol) -> Node:
    match = INTERVAL.fullmatch(text)
    if match is None:
        item = parse_item(text, [variable.name])
        if not isinstance(item, Relation):
            raise UnsupportedProblemError(f"text {text!r} is not an interval")
        return item
    if match[5]:
        return Relation((variable, parse_item(match[5], [])), ("=",))
    operators = ("<=" if match[1] == "[" else "<", "<=" if match[4] == "]" else "<")
    return Relation((parse_item(match[2], []), variable, parse_item(match[3], [])), operators)
