"""Immutable syntax tree nodes. Unlike SymPy objects, they never simplify themselves."""

from __future__ import annotations

from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field, replace
from fractions import Fraction


@dataclass(frozen=True)
class Node:
    @property
    def children(self) -> tuple[Node, ...]:
        return ()

    def with_children(self, children: Sequence[Node]) -> Node:
        return self


@dataclass(frozen=True)
class Number(Node):
    """A non-negative integer or terminating decimal. A rounded one keeps `place_count` places."""

    value: Fraction
    place_count: int | None = field(default=None, compare=False)


@dataclass(frozen=True)
class Symbol(Node):
    name: str


@dataclass(frozen=True)
class Constant(Node):
    """One of `pi`, `e`, `i` and `oo`."""

    name: str


@dataclass(frozen=True)
class Verbatim(Node):
    """Display-only content, such as a unit or the words "No solution"."""

    latex: str
    text: str


@dataclass(frozen=True)
class Negation(Node):
    operand: Node

    @property
    def children(self) -> tuple[Node, ...]:
        return (self.operand,)

    def with_children(self, children: Sequence[Node]) -> Node:
        return Negation(children[0])


@dataclass(frozen=True)
class Quotient(Node):
    """A fraction, or a division written with ÷ if `is_inline`."""

    numerator: Node
    denominator: Node
    is_inline: bool = field(default=False, compare=False)

    @property
    def children(self) -> tuple[Node, ...]:
        return (self.numerator, self.denominator)

    def with_children(self, children: Sequence[Node]) -> Node:
        return Quotient(children[0], children[1], self.is_inline)


@dataclass(frozen=True)
class Power(Node):
    base: Node
    exponent: Node

    @property
    def children(self) -> tuple[Node, ...]:
        return (self.base, self.exponent)

    def with_children(self, children: Sequence[Node]) -> Node:
        return Power(children[0], children[1])


@dataclass(frozen=True)
class VariadicNode(Node):
    operands: tuple[Node, ...]

    @property
    def children(self) -> tuple[Node, ...]:
        return self.operands

    def with_children(self, children: Sequence[Node]) -> Node:
        return replace(self, operands=tuple(children))


@dataclass(frozen=True)
class Sum(VariadicNode):
    """Subtraction is a `Negation` term. `is_bracketed` keeps brackets inside another sum."""

    is_bracketed: bool = field(default=False, compare=False)


@dataclass(frozen=True)
class Product(VariadicNode):
    pass


@dataclass(frozen=True)
class Call(VariadicNode):
    """A named function or operator.

    Those with several operands: root(radicand, index), log(argument, base),
    mixed(whole, fraction), plus_minus(center, offset), function(name, argument),
    derivative(body, variable, order), integral(body, variable[, lower, upper]),
    limit(body, variable, point), and left_limit and right_limit likewise.
    """

    name: str


@dataclass(frozen=True)
class Relation(VariadicNode):
    """A chain such as `a < b <= c`, with one operator between each pair of operands."""

    operators: tuple[str, ...]

    @property
    def left(self) -> Node:
        return self.operands[0]

    @property
    def right(self) -> Node:
        return self.operands[-1]

    @property
    def is_equation(self) -> bool:
        return self.operators == ("=",)


@dataclass(frozen=True)
class Disjunction(VariadicNode):
    """Statements joined by "or". Without operands it means that there is no solution."""


@dataclass(frozen=True)
class Conjunction(VariadicNode):
    """Statements that all hold. Without operands it means that every number is a solution."""


ZERO, ONE, TWO, TEN = (Number(Fraction(value)) for value in (0, 1, 2, 10))
TRIGONOMETRIC_FUNCTIONS = ("sin", "cos", "tan", "sec", "csc", "cot")
ANGLE_FUNCTIONS = (*TRIGONOMETRIC_FUNCTIONS, "asin", "acos", "atan", "sinh", "cosh", "tanh")
NO_SOLUTION = Disjunction(())
ALL_NUMBERS = Conjunction(())


def create_call(name: str, *operands: Node) -> Call:
    return Call(operands, name)


def create_relation(left: Node, right: Node, operator: str = "=") -> Relation:
    return Relation((left, right), (operator,))


def create_sum(terms: Iterable[Node]) -> Node:
    operands = tuple(terms) or (ZERO,)
    return operands[0] if len(operands) == 1 else Sum(operands)


def create_product(factors: Iterable[Node]) -> Node:
    """Multiply `factors`, leaving out ones and flattening nested products."""
    operands = tuple(part for factor in factors for part in get_factors(factor) if part != ONE)
    if not operands:
        return ONE
    return operands[0] if len(operands) == 1 else Product(operands)


def create_disjunction(statements: Iterable[Node]) -> Node:
    """Join `statements` with "or", flattening nested alternatives and dropping duplicates."""
    operands = tuple(dict.fromkeys(part for item in statements for part in get_alternatives(item)))
    return operands[0] if len(operands) == 1 else Disjunction(operands)


def get_terms(node: Node) -> tuple[Node, ...]:
    return node.operands if isinstance(node, Sum) else (node,)


def get_factors(node: Node) -> tuple[Node, ...]:
    return node.operands if isinstance(node, Product) else (node,)


def get_base(node: Node) -> Node:
    return node.base if isinstance(node, Power) else node


def get_alternatives(node: Node) -> tuple[Node, ...]:
    if not isinstance(node, Disjunction):
        return (node,)
    return tuple(part for operand in node.operands for part in get_alternatives(operand))


def split_sign(node: Node) -> tuple[int, Node]:
    """Return the sign of the leading negations, and the node without them."""
    if not isinstance(node, Negation):
        return 1, node
    sign, operand = split_sign(node.operand)
    return -sign, operand


def apply_sign(sign: int, node: Node) -> Node:
    """Multiply `node` by `sign`, which is 1 or -1, leaving at most one negation."""
    own_sign, operand = split_sign(node)
    return operand if sign * own_sign > 0 else Negation(operand)


def walk_tree(node: Node) -> Iterator[Node]:
    """Yield `node` and its descendants, parents first."""
    yield node
    for child in node.children:
        yield from walk_tree(child)


def transform_tree(node: Node, transform: Callable[[Node], Node]) -> Node:
    """Apply `transform` to every node, children first."""
    return transform(node.with_children([transform_tree(c, transform) for c in node.children]))


def replace_nodes(node: Node, replacements: Mapping[Node, Node]) -> Node:
    if node in replacements:
        return replacements[node]
    return node.with_children([replace_nodes(child, replacements) for child in node.children])


def substitute_values(node: Node, values: Mapping[Node, Node]) -> Node:
    """Like `replace_nodes`, but a sum that is put in keeps its brackets."""
    bracketed = {
        target: replace(value, is_bracketed=True) if isinstance(value, Sum) else value
        for target, value in values.items()
    }
    return replace_nodes(node, bracketed)


def find_variables(*nodes: Node) -> list[str]:
    """Return the names of the symbols in `nodes`, in alphabetical order."""
    return sorted({n.name for node in nodes for n in walk_tree(node) if isinstance(n, Symbol)})


def contains_node(node: Node, target: Node) -> bool:
    return target in walk_tree(node)


def is_fraction(node: Node) -> bool:
    return isinstance(split_sign(node)[1], Quotient)


def is_call(node: Node, *names: str) -> bool:
    return isinstance(node, Call) and node.name in names


def contains_call(node: Node, *names: str) -> bool:
    return any(is_call(descendant, *names) for descendant in walk_tree(node))


def contains_type(node: Node, *types: type[Node]) -> bool:
    return any(isinstance(descendant, types) for descendant in walk_tree(node))


def has_nested_sum(node: Node) -> bool:
    return any(contains_type(child, Sum) for child in node.children)
