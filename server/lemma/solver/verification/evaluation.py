"""Evaluates a syntax tree numerically, by the rules of school math."""

import math
import operator
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from fractions import Fraction
from functools import cached_property, partial
from typing import Any

import mpmath

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import (
    ANGLE_FUNCTIONS,
    Call,
    Constant,
    Negation,
    Node,
    Number,
    Power,
    Product,
    Quotient,
    Sum,
    Symbol,
)

Scalar = Any  # An mpmath real or complex number, or a float.
Point = Mapping[str, Scalar]
Function = Callable[[Point], Scalar]

MAX_POWER_LOGARITHM = 20_000
MAX_FACTORIAL = 400
RECIPROCALS = {"sec": "cos", "csc": "sin"}


@dataclass(frozen=True)
class Evaluator:
    """Compiles nodes to functions that raise `ArithmeticError` where the value is undefined."""

    context: Any
    # A sum smaller than this fraction of its largest term is rounding error, and counts as zero.
    epsilon: float
    allows_complex: bool = False

    def evaluate_node(self, node: Node, point: Point | None = None) -> Scalar | None:
        return evaluate_function(self.compile_node(node), point or {})

    def convert_fraction(self, value: Fraction) -> Scalar:
        return self.context.mpf(value.numerator) / value.denominator

    def compile_node(self, node: Node) -> Function:
        match node:
            case Number(value):
                number = self.convert_fraction(value)
                return lambda _: number
            case Constant(name):
                # The unary plus makes mpmath compute a lazy constant, such as pi.
                constant = +getattr(self.context, {"i": "j", "oo": "inf"}.get(name, name))
                return lambda _: constant
            case Symbol(name):
                return lambda point: point[name]
        operation = self.operations.get(node.name if isinstance(node, Call) else type(node))
        if operation is None:
            raise UnsupportedProblemError(f"node {node} has no numeric value")
        operands = [self.compile_node(child) for child in node.children]
        return lambda point: operation(*[operand(point) for operand in operands])

    @cached_property
    def operations(self) -> dict[object, Callable[..., Scalar]]:
        return {
            **{name: partial(self.compute_trigonometric, name) for name in ANGLE_FUNCTIONS},
            Sum: self.add_terms,
            Negation: operator.neg,
            Product: multiply_factors,
            Quotient: operator.truediv,
            Power: self.compute_power,
            "root": self.compute_root,
            "abs": abs,
            "ln": self.compute_logarithm,
            "log": self.compute_based_logarithm,
            "mixed": self.add_terms,
            "percent": partial(operator.mul, self.context.mpf(1) / 100),
            "degrees": partial(operator.mul, self.context.pi / 180),
            "factorial": self.compute_factorial,
        }

    def compute_root(self, radicand: Scalar, index: Scalar) -> Scalar:
        return self.compute_power(radicand, 1 / index)

    def compute_based_logarithm(self, value: Scalar, base: Scalar) -> Scalar:
        return self.compute_logarithm(value) / self.compute_logarithm(base)

    def add_terms(self, *terms: Scalar) -> Scalar:
        total = sum(terms)
        return total * 0 if abs(total) < self.epsilon * max(map(abs, terms)) else total

    def compute_power(self, base: Scalar, exponent: Scalar) -> Scalar:
        if base == 0:
            if exponent.real <= 0:
                raise ZeroDivisionError(f"zero has no power with exponent {exponent}")
            return base
        if abs(exponent) > 64 and abs(exponent * self.context.log(abs(base))) > MAX_POWER_LOGARITHM:
            raise OverflowError(f"the logarithm of the power exceeds ±{MAX_POWER_LOGARITHM}")
        if base.imag or exponent.imag or base.real > 0:
            return base**exponent
        # A negative base has a real power only if the exponent has an odd denominator.
        ratio = Fraction(float(exponent.real)).limit_denominator(1000)
        if abs(exponent - self.convert_fraction(ratio)) < 1e-13 and ratio.denominator % 2:
            return (-1) ** (ratio.numerator % 2) * abs(base) ** exponent
        if self.allows_complex and ratio.denominator == 2:
            return self.context.power(base, exponent)
        raise ArithmeticError(f"base {base} has no real power with exponent {exponent}")

    def compute_logarithm(self, value: Scalar) -> Scalar:
        if value.imag or value.real <= 0:
            raise ArithmeticError(f"value {value} has no real logarithm")
        logarithm = self.context.log(value.real)
        return logarithm * 0 if abs(logarithm) < self.epsilon else logarithm

    def compute_factorial(self, value: Scalar) -> Scalar:
        if value.imag or not 0 <= value.real <= MAX_FACTORIAL or value != int(value.real):
            raise ArithmeticError(f"value {value} is not an integer from 0 to {MAX_FACTORIAL}")
        return self.context.mpf(math.factorial(int(value.real)))

    def compute_trigonometric(self, name: str, angle: Scalar) -> Scalar:
        if name in RECIPROCALS:
            return 1 / self.compute_trigonometric(RECIPROCALS[name], angle)
        if name in ("tan", "cot"):
            sine, cosine = (self.compute_trigonometric(part, angle) for part in ("sin", "cos"))
            return sine / cosine if name == "tan" else cosine / sine
        value = getattr(self.context, name)(angle)
        if value.imag:
            raise ArithmeticError(f"{name} of {angle} is not real")
        return value * 0 if abs(value) < self.epsilon * min(1, abs(angle)) else value


def multiply_factors(*factors: Scalar) -> Scalar:
    return math.prod(factors)


def evaluate_function(function: Function, point: Point) -> Scalar | None:
    """Return the value of `function` at `point`, or None where it is undefined."""
    try:
        return function(point)
    except ArithmeticError:
        return None


PRECISE_CONTEXT = mpmath.MPContext()
PRECISE_CONTEXT.dps = 100
REAL = Evaluator(PRECISE_CONTEXT, 1e-90)
COMPLEX = Evaluator(PRECISE_CONTEXT, 1e-90, allows_complex=True)
FLOAT = Evaluator(mpmath.fp, 1e-14)
