"""What a message asks for."""

from dataclasses import dataclass
from enum import Enum, auto

from lemma.solver.syntax.nodes import Node


class Task(Enum):
    """The comment on each task lists its `Request.formulas`."""

    SIMPLIFY = auto()  # expression
    EXPAND = auto()  # expression
    FACTOR = auto()  # expression
    SUBSTITUTE = auto()  # expression, then one `variable = value` for each variable
    ROUND = auto()  # expression
    REMAINDER = auto()  # dividend, divisor
    SOLVE = auto()  # relations that all hold, or one Disjunction
    CHECK_WORK = auto()  # one statement or expression for each line
    DERIVATIVE = auto()  # derivative call, then optionally the point
    INTEGRAL = auto()  # integral call
    LIMIT = auto()  # limit call
    GCD = auto()  # integers
    LCM = auto()  # integers
    COMMON_DENOMINATOR = auto()  # fractions
    PRIME_FACTORS = auto()  # integer
    PRIME_FACTORIZATION = auto()  # integer
    PERCENT_BASE = auto()  # part, rate
    PERCENT_RATE = auto()  # part, base
    CONVERT_UNITS = auto()  # amount


class Option(Enum):
    """A condition, answer format or method that the instruction names."""

    REAL = auto()
    COMPLEX = auto()
    POSITIVE = auto()
    DECIMAL = auto()
    FRACTION = auto()
    MIXED_NUMBER = auto()
    PERCENT = auto()
    SCIENTIFIC = auto()
    INTERVAL = auto()
    DIVISION = auto()
    SIMPLEST_FORM = auto()
    REQUIRES_FORMAT = auto()  # "Write 8 · 8" is a problem only "in simplest form" or the like.
    ONE_VALUE = auto()  # "If ..., what is y?" asks for a value, not for a whole solution.
    UNREQUESTED = auto()  # Lines that look like working, with no request to check them.
    FACTORING = auto()
    COMPLETING_SQUARE = auto()
    QUADRATIC_FORMULA = auto()
    SQUARE_ROOT = auto()
    SUBSTITUTION = auto()
    ELIMINATION = auto()
    DEFINITION = auto()


FORMAT_OPTIONS = frozenset(
    [Option.DECIMAL, Option.FRACTION, Option.MIXED_NUMBER, Option.PERCENT, Option.SCIENTIFIC]
)


@dataclass(frozen=True)
class Request:
    task: Task
    formulas: tuple[Node, ...]
    variables: tuple[str, ...] = ()
    options: frozenset[Option] = frozenset()
    units: tuple[str, ...] = ()
    place_count: int | None = None  # The decimal places to round to; -1 means tens.
