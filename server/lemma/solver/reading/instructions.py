"""The grammar of instructions, as patterns over a template without its clauses."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.request import Request
from lemma.solver.syntax.nodes import Node, Relation, Symbol, contains_node, is_call

SLOT_PATTERNS = {
    "expression": r"[EV]\d+ ",
    "expressions": r"[EV]\d+ (?:(?:and )?[EV]\d+ )+",
    "formula": r"[EVR]\d+ ",
    "relation": r"R\d+ ",
    "relations": r"R\d+ (?:(?:and )?R\d+ )*",
    "variable": r"V\d+ ",
    "variables": r"V\d+ (?:(?:and )?V\d+ )*",
}
ASK = (
    r"(?:(?:what is|whats|what are|what|how (?:much|many) is|find|calculate|calc|compute"
    r"|determine|evaluate|work out|figure out|give|get|list|state|take|solve|do) )"
)


@dataclass(frozen=True)
class Slots:
    """The formulas and words that one instruction pattern captured."""

    match: re.Match[str]
    formulas: tuple[Node, ...]

    def get_words(self, name: str) -> str:
        return (self.match.groupdict().get(name) or "").strip()

    def get_formulas(self, name: str) -> tuple[Node, ...]:
        indexes = re.findall(r"[EVR](\d+)", self.get_words(name))
        return tuple(self.formulas[int(index)] for index in indexes)

    def get_formula(self, name: str) -> Node:
        return self.get_formulas(name)[0]

    def get_variables(self, name: str) -> tuple[str, ...]:
        return tuple(node.name for node in self.get_formulas(name) if isinstance(node, Symbol))


Builder = Callable[[Slots], Request]


class Grammar:
    """Patterns in which `<name:type>` captures placeholders of a type in `SLOT_PATTERNS`."""

    def __init__(self) -> None:
        self.rules: list[tuple[re.Pattern[str], Builder]] = []

    def register_patterns(self, *patterns: str) -> Callable[[Builder], Builder]:
        def register_builder(builder: Builder) -> Builder:
            self.rules += [(compile_pattern(pattern), builder) for pattern in patterns]
            return builder

        return register_builder


def compile_pattern(pattern: str) -> re.Pattern[str]:
    def create_group(slot: re.Match[str]) -> str:
        return f"(?P<{slot[1]}>{SLOT_PATTERNS[slot[2]]})"

    return re.compile(re.sub(r"<(\w+):(\w+)>", create_group, pattern))


def match_instruction(
    grammars: list[Grammar], template: str, formulas: tuple[Node, ...]
) -> Request:
    for grammar in grammars:
        for pattern, builder in grammar.rules:
            if match := pattern.fullmatch(template):
                return builder(Slots(match, formulas))
    raise UnsupportedProblemError(f"template {template!r} matches no instruction")


def split_definition(formula: Node) -> tuple[Node | None, Node | None, Node]:
    """Split `f(x) = body` or `y = body` into the function's name, its variable and its body."""
    if not isinstance(formula, Relation):
        return None, None, formula
    left = formula.left
    name, variable = left.children if is_call(left, "function") else (left, None)
    if not (formula.is_equation and isinstance(name, Symbol)) or contains_node(formula.right, name):
        raise UnsupportedProblemError(f"formula {formula} does not define a function")
    return name, variable, formula.right
