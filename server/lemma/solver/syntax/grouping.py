"""Decides how far a function, a power or a fraction reaches where no brackets were typed."""

import math
from dataclasses import dataclass, replace

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import (
    ONE,
    TEN,
    TRIGONOMETRIC_FUNCTIONS,
    Constant,
    Negation,
    Node,
    Number,
    Power,
    Product,
    Quotient,
    Sum,
    Symbol,
    VariadicNode,
    create_call,
    find_variables,
    get_base,
    get_factors,
    is_call,
    transform_tree,
)
from lemma.solver.syntax.numbers import create_number, get_integer

ROOT_INDEXES = {"sqrt": 2, "cbrt": 3, "qdrt": 4}
PI = Constant("pi")


@dataclass(frozen=True)
class Group(VariadicNode):
    """Brackets as typed. They bound a function's argument and are removed after parsing."""


@dataclass(frozen=True)
class FunctionName(Node):
    name: str
    base: Node | None
    exponent: Node | None


def apply_function(function: FunctionName, argument: Node) -> Node:
    name, exponent = function.name.replace("arc", "a"), function.exponent
    if function.base is not None and name != "log":
        raise UnsupportedProblemError(f"function {name} takes no subscript")
    if exponent is not None and get_integer(remove_groups(exponent)) == -1:
        if name not in ("sin", "cos", "tan"):
            raise UnsupportedProblemError(f"the inverse of function {name} is not supported")
        name, exponent = f"a{name}", None
    result: Node = create_call(name, argument)
    if name in ROOT_INDEXES:
        result = create_call("root", argument, create_number(ROOT_INDEXES[name]))
    elif name == "log":
        result = create_call("log", argument, function.base or TEN)
    elif name == "exp":
        result = Power(Constant("e"), argument)
    return result if exponent is None else Power(result, exponent)


def take_argument(function: FunctionName, items: list[Node]) -> Node:
    """Remove the argument of `function` from the front of `items` and return the call."""
    if not items:
        raise UnsupportedProblemError(f"function {function.name} has no argument")
    first = items.pop(0)
    if isinstance(first, FunctionName):
        return apply_function(function, take_argument(first, items))
    if isinstance(first, Power) and isinstance(first.base, Group):
        if function.name in ("ln", "log") and first.base.operands[0].children:
            raise UnsupportedProblemError("a power after a logarithm's brackets is ambiguous")
        return Power(apply_function(function, first.base), first.exponent)
    factors = [first]
    is_root_of_number = function.name in ROOT_INDEXES and isinstance(first, Number)
    precedes_variable = items and isinstance(get_base(items[0]), Symbol) and items[0] != Symbol("i")
    if is_root_of_number and precedes_variable:
        raise UnsupportedProblemError("the root may or may not cover the variable after its number")
    if not isinstance(first, Group) and function.name not in ROOT_INDEXES:
        while items and isinstance(get_base(items[0]), Symbol | Constant):
            if get_base(items[0]) == Symbol("e"):
                break
            factors.append(items.pop(0))
        if items and isinstance(get_base(items[0]), Group) and not find_variables(*factors):
            # sin2(x) may be sin²(x), sin(2x) or sin(2) · x.
            raise UnsupportedProblemError(f"the argument of {function.name} is ambiguous")
    return apply_function(function, join_factors(factors))


def join_factors(factors: list[Node]) -> Node:
    return factors[0] if len(factors) == 1 else Product(tuple(factors))


def divide_sequences(numerator: Node, denominator: Node) -> Node:
    """Read 1/2x as (1/2)x, where the fraction is numeric, but 6x²/3x as 6x²/(3x)."""
    if isinstance(numerator, Negation):
        return Negation(divide_sequences(numerator.operand, denominator))
    first, *others = get_factors(denominator)
    if others and not find_variables(numerator, first):
        return Product((divide_operands(numerator, first), *others))
    return divide_operands(numerator, denominator)


def divide_operands(numerator: Node, denominator: Node, is_inline: bool = False) -> Node:
    """Read sin π/6 as sin(π/6) and ln 1/2 as ln(1/2), and reject other ambiguous divisions."""
    *factors, last = get_factors(numerator)
    divisor = get_integer(get_factors(denominator)[0])
    if divisor and is_call(last, *TRIGONOMETRIC_FUNCTIONS, "ln", "log"):
        argument, *others = last.children
        is_incomplete = is_multiple_of_pi(argument) or (
            is_call(last, "ln", "log") and argument == ONE
        )
        if is_incomplete and isinstance(denominator, Number):
            extended = last.with_children([Quotient(argument, denominator), *others])
            return join_factors([*factors, extended])
        if not isinstance(argument, Group) or is_multiple_of_pi(remove_groups(argument)):
            raise UnsupportedProblemError(
                f"divisor {divisor} may belong to the function's argument"
            )
    if divisor and may_absorb_divisor(last, divisor):
        raise UnsupportedProblemError(f"divisor {divisor} may belong to the root or the exponent")
    return Quotient(numerator, denominator, is_inline)


def is_multiple_of_pi(node: Node) -> bool:
    *coefficients, last = get_factors(node)
    return last == PI and all(isinstance(coefficient, Number) for coefficient in coefficients)


def may_absorb_divisor(node: Node, divisor: int) -> bool:
    """Return whether `node`/`divisor` is as likely one power or root: x^1/2, 8^2/3 or √9/16."""
    if isinstance(node, Power) and (exponent := get_integer(node.exponent)):
        is_reduced = math.gcd(exponent, divisor) == 1
        return abs(exponent) == 1 or (
            is_reduced and is_perfect_power(get_integer(node.base), divisor)
        )
    if is_call(node, "root"):
        radicand, index = map(get_integer, node.children)
        return is_perfect_power(radicand, index or 2) and is_perfect_power(divisor, index or 2)
    return False


def is_perfect_power(number: int | None, exponent: int) -> bool:
    if number is None or not 0 < number < 10**12 or not 1 < exponent < 10:
        return False
    return bool(round(number ** (1 / exponent)) ** exponent == number)


def remove_groups(tree: Node) -> Node:
    def unwrap_group(node: Node) -> Node:
        if not isinstance(node, Group):
            return node
        content = node.operands[0]
        return replace(content, is_bracketed=True) if isinstance(content, Sum) else content

    return transform_tree(tree, unwrap_group)
