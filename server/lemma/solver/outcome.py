"""What a problem kind returns: the problem as read, its steps and a typed answer."""

from dataclasses import dataclass, field
from enum import Enum, auto

from lemma.solver.algebra.conversion import Expression
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.results import Graph, LineVerdict
from lemma.solver.syntax.nodes import Node, Symbol, Verbatim


class Form(Enum):
    """How a value must be written to count as the answer."""

    ANY = auto()
    SIMPLIFIED = auto()
    EXPANDED = auto()
    FACTORED = auto()
    PRIME_FACTORS = auto()
    ROUNDED = auto()
    EXACT_NOTATION = auto()  # As the solver writes it: a decimal, a mixed number and so on.


@dataclass(frozen=True)
class ValueAnswer:
    value: Node
    form: Form = Form.SIMPLIFIED
    unit: Verbatim | None = None
    is_positive: bool = False
    shows_decimal: bool = False
    # The amount that was rounded or converted, which a written answer may repeat.
    source: Node | None = None
    source_unit: Verbatim | None = None


@dataclass(frozen=True)
class AntiderivativeAnswer:
    value: Node
    variable: Symbol


@dataclass(frozen=True)
class RootsAnswer:
    """The solutions of an equation, or without a `variable` a list of numbers."""

    variable: Symbol | None
    roots: tuple[Node, ...]
    # Whether a condition, such as "where x is negative", selects one value among the roots.
    is_selection: bool = False
    is_rounded: bool = False


@dataclass(frozen=True)
class SystemAnswer:
    """`values` holds every unknown; `requested` names those that the problem asks for."""

    values: dict[str, Node]
    requested: tuple[str, ...]
    is_selection: bool = False


@dataclass(frozen=True)
class RealSetAnswer:
    variable: Symbol
    solutions: Expression
    uses_intervals: bool = False
    prefers_decimal: bool = False
    is_identity: bool = False  # Whether the problem is an equation that every number solves.


@dataclass(frozen=True)
class PhraseAnswer:
    """An answer in words. `pattern` matches the ways to say it."""

    text: str
    pattern: str

    @property
    def node(self) -> Verbatim:
        return Verbatim(rf"\text{{{self.text}}}", self.text)


NO_LIMIT = PhraseAnswer(
    "The limit does not exist", r"(?:the limit )?does ?n[o']t exist|dne|no limit"
)
INFINITELY_MANY = PhraseAnswer(
    "Infinitely many solutions", r"(?:there are |the system has )?infinitely many(?: solutions)?"
)
Answer = (
    PhraseAnswer | ValueAnswer | AntiderivativeAnswer | RootsAnswer | SystemAnswer | RealSetAnswer
)


@dataclass(frozen=True)
class Outcome:
    problem: Node
    rewrites: list[Rewrite]
    answer: Answer
    verification: str
    graph: Graph | None = None
    line_verdicts: list[LineVerdict] = field(default_factory=list)
    has_practice: bool = False
