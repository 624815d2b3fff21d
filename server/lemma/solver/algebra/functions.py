"""Steps that evaluate a function whose arguments are already simplified."""

from fractions import Fraction

import sympy

from lemma.solver.algebra.conversion import CONVERTER, Converter, Expression
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    Call,
    Constant,
    Node,
    Power,
    Product,
    create_call,
    is_call,
    is_fraction,
    walk_tree,
)
from lemma.solver.syntax.numbers import create_number, get_integer, get_rational

MAX_LISTED_FACTORIAL = 7
POWER_NAMES = {2: "square", 3: "cube"}


def find_rational_logarithm(value: Expression, base: Expression) -> Expression | None:
    """Return the rational exponent that raises `base` to `value`, if there is one."""
    if not (value.is_number and base.is_number and value.is_positive and base.is_positive):
        return None
    if base == 1:
        return None
    estimate = Fraction(float(sympy.log(value).evalf() / sympy.log(base).evalf()))
    exponent = sympy.Rational(estimate.limit_denominator(24))
    is_near = abs(exponent - estimate) < 1e-9
    return exponent if is_near and base**exponent.p == value**exponent.q else None


def evaluate_call(node: Call, converter: Converter) -> list[Rewrite]:
    if node.name == "degrees":
        return []
    if node.name in ("log", "ln"):
        return evaluate_logarithm(node, converter)
    if node.name == "root":
        return evaluate_root(node, converter)
    value = converter.to_sympy(node)
    if node.name == "percent":
        rate = Converter(prefers_decimal=True).to_node(value)
        return [Rewrite("Percent means hundredths, so divide by $100$.", rate)]
    if node.name == "mixed":
        return [
            Rewrite("Write the mixed number as an improper fraction.", CONVERTER.to_node(value))
        ]
    if node.name == "factorial" and value.is_Integer:
        return evaluate_factorial(node, converter.to_node(value))
    if value.is_Function and node.name != "abs":
        is_in_degrees = is_call(node.operands[0], "degrees")
        return [] if is_in_degrees else [Rewrite("", converter.to_node(value))]
    result = converter.to_node(value)
    if node.name == "abs":
        reason = "The absolute value of a number is its distance from zero."
        return [Rewrite(reason, result)] if value.is_number else [Rewrite("", result)]
    return [Rewrite(f"Read {format_inline(node)} from the unit circle.", result)]


def evaluate_factorial(node: Call, result: Node) -> list[Rewrite]:
    count = get_integer(node.operands[0]) or 0
    if count < 2:
        return [Rewrite(f"By definition, ${count}! = 1$.", result)]
    reason = f"Multiply the whole numbers from ${count}$ down to $1$."
    if count > MAX_LISTED_FACTORIAL:
        return [Rewrite(reason, result)]
    factors = Product(tuple(map(create_number, range(count, 0, -1))))
    return [Rewrite(reason, factors), Rewrite("Multiply.", result)]


def evaluate_logarithm(node: Call, converter: Converter) -> list[Rewrite]:
    base = get_logarithm_base(node)
    exponent = find_rational_logarithm(*map(converter.to_sympy, (node.operands[0], base)))
    if exponent is None:
        return []
    result = CONVERTER.to_node(exponent)
    rewrites = [Rewrite("The logarithm of a power of its base is the exponent.", result)]
    if (power := Power(base, result)) != node.operands[0]:
        reason = f"Write {format_inline(node.operands[0])} as a power of {format_inline(base)}."
        rewrites.insert(0, Rewrite(reason, node.with_children([power, *node.operands[1:]])))
    return rewrites


def get_logarithm_base(node: Node) -> Node:
    return node.children[1] if is_call(node, "log") else Constant("e")


def evaluate_root(node: Call, converter: Converter) -> list[Rewrite]:
    radicand, index = converter.to_sympy(node.operands[0]), get_integer(node.operands[1]) or 2
    power_name = POWER_NAMES.get(index, f"{index}th power")
    if radicand.is_Add and not radicand.is_number:
        factored = sympy.factor(radicand)
        if not any(power.exp >= index for power in factored.atoms(sympy.Pow) if power.base.is_Add):
            return []
        node = create_call("root", converter.to_node(factored), node.operands[1])
        result = converter.to_node(converter.to_sympy(node))
        return [Rewrite("Factor under the root.", node), Rewrite("Take the root.", result)]
    value = converter.to_sympy(node)
    result = converter.to_node(value)
    if value.has(sympy.I):
        return [Rewrite(r"Use $\sqrt{-1} = i$.", result)]
    if result == node:
        return []
    remaining = [part for part in walk_tree(result) if is_call(part, "root")]
    if not remaining:
        check = Power(result, node.operands[1])
        reason = f"Take the root: {format_inline(check)} is {format_inline(node.operands[0])}."
        return [Rewrite("Take the root." if get_rational(result) is None else reason, result)]
    if len(remaining) > 1 or remaining[0].children[1] != node.operands[1]:
        return [Rewrite("Simplify the root.", result)]
    rest = remaining[0].children[0]
    perfect_power = converter.to_node(radicand / converter.to_sympy(rest))
    if is_fraction(perfect_power) or radicand.is_Add:
        return [Rewrite("Simplify the root.", result)]
    split = node.with_children([Product((perfect_power, rest)), node.operands[1]])
    return [
        Rewrite(f"Find the largest perfect {power_name} under the root.", split),
        Rewrite(f"Take the perfect {power_name} out of the root.", result),
    ]
