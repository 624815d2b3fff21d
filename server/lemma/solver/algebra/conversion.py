"""Converts between syntax trees and SymPy expressions, writing results as a textbook does."""

from collections import defaultdict
from dataclasses import dataclass
from fractions import Fraction
from typing import Any, Literal

import sympy

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    ANGLE_FUNCTIONS,
    ONE,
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
    apply_sign,
    create_call,
    create_product,
    get_base,
)
from lemma.solver.syntax.numbers import count_decimal_places, create_number

Expression = Any  # A SymPy object; SymPy has no type annotations.
# "radicals" also rationalizes denominators; "mixed" writes x^(1/2) as a root, but not x^(3/2).
RootNotation = Literal["mixed", "radicals", "exponents"]

MAX_POWER_BITS = 3000
CONSTANTS = {"pi": sympy.pi, "e": sympy.E, "i": sympy.I, "oo": sympy.oo}
CONSTANT_NAMES = {value: name for name, value in CONSTANTS.items()}
# Left unevaluated, because SymPy would rewrite it as a quotient of natural logarithms.
BASED_LOGARITHM = sympy.Function("based_logarithm", real=True)
FUNCTIONS = {name: getattr(sympy, name) for name in (*ANGLE_FUNCTIONS, "factorial")} | {
    "abs": sympy.Abs,
    "ln": sympy.log,
    "log": BASED_LOGARITHM,
}
FUNCTION_NAMES = {function: name for name, function in FUNCTIONS.items()}


def compute_power(base: Expression, exponent: Expression) -> Expression:
    """Raise `base` to `exponent`, taking the real root where the index is odd."""
    if exponent.is_Rational and base.is_number and abs(exponent) > 8 and abs(base) != 1:
        size = max(abs(part) for part in base.as_numer_denom())
        if abs(exponent) * int(size + 1).bit_length() > MAX_POWER_BITS:
            raise UnsupportedProblemError(f"the power exceeds {MAX_POWER_BITS} bits")
    if exponent.is_Rational and exponent.q % 2 and base.is_negative:
        return (-1) ** exponent.p * (-base) ** exponent
    return base**exponent


OPERATIONS = FUNCTIONS | {
    Sum: sympy.Add,
    Product: sympy.Mul,
    Negation: lambda value: -value,
    Quotient: lambda numerator, denominator: numerator / denominator,
    Power: compute_power,
    "root": lambda radicand, index: compute_power(radicand, 1 / index),
    "mixed": sympy.Add,
    "percent": lambda value: value / 100,
    "degrees": lambda value: value * sympy.pi / 180,
}


@dataclass(frozen=True)
class Converter:
    """The assumptions and the notation of one problem."""

    prefers_decimal: bool = False
    is_positive: bool = False
    root_notation: RootNotation = "mixed"
    # With "radicals", the index that roots of variables keep: ∜(y⁶) is y∜(y²), not y√y.
    root_index: int = 2

    def to_sympy(self, node: Node) -> Expression:
        match node:
            case Number(value):
                return sympy.Rational(value.numerator, value.denominator)
            case Symbol(name):
                return sympy.Symbol(name, real=True, positive=self.is_positive or None)
            case Constant(name):
                return CONSTANTS[name]
        operation = OPERATIONS.get(node.name if isinstance(node, Call) else type(node))
        if operation is None:
            raise UnsupportedProblemError(f"node {node} is not an expression")
        return operation(*map(self.to_sympy, node.children))

    def to_node(self, expression: Expression) -> Node:
        if expression.is_Rational:
            return create_number(Fraction(expression.p, expression.q), self.prefers_decimal)
        if expression.is_Symbol:
            return Symbol(expression.name)
        if expression in CONSTANT_NAMES:
            return Constant(CONSTANT_NAMES[expression])
        if expression == -sympy.oo:
            return Negation(Constant("oo"))
        if expression.is_Add:
            return Sum(tuple(map(self.to_node, order_terms(expression))))
        if expression.func is sympy.exp:
            return Power(Constant("e"), self.to_node(expression.args[0]))
        if expression.is_Mul or expression.is_Pow:
            return self.convert_term(expression)
        if expression.func not in FUNCTION_NAMES:
            raise UnsupportedProblemError(f"expression {expression} has no school notation")
        return create_call(FUNCTION_NAMES[expression.func], *map(self.to_node, expression.args))

    def to_fraction_node(self, expression: Expression) -> Node:
        """Write a sum over one denominator, as in (3 + √5)/2, unless a term would reduce."""
        numerator, denominator = sympy.fraction(sympy.together(expression))
        if expression.is_number and numerator.is_Add and denominator.is_Integer:
            terms = sympy.Add.make_args(sympy.expand(expression, log=False))
            if any(term.as_coeff_Mul()[0].q != denominator for term in terms):
                return self.to_node(sympy.Add(*terms))
        numerator = sympy.expand(numerator, log=False)
        if denominator == 1 or not numerator.is_Add or expression.has(sympy.I):
            return self.to_node(
                sympy.expand(expression, log=False)
                if denominator.is_number
                else numerator / denominator
            )
        if denominator.could_extract_minus_sign() or denominator.is_negative:
            numerator, denominator = -numerator, -denominator
        return Quotient(self.to_node(numerator), self.to_node(denominator))

    def format_inline(self, expression: Expression) -> str:
        return format_inline(self.to_node(expression))

    def convert_term(self, expression: Expression) -> Node:
        coefficient = sympy.S.One
        factors: list[Node] = []
        divisors: list[Node] = []
        radicands: dict[int, list[Expression]] = defaultdict(list)
        for factor in sympy.Mul.make_args(expression):
            base, exponent = factor.args if factor.is_Pow else (factor, sympy.S.One)
            is_root = exponent.is_Rational and exponent.q > 1 and self.root_notation != "exponents"
            if factor.is_Rational:
                coefficient *= factor
                continue
            if is_root and (self.root_notation == "radicals" or base.is_Rational):
                is_shared = expression.free_symbols and self.root_index % exponent.q == 0
                index = self.root_index if is_shared else exponent.q
                exponent, remainder = divmod(int(exponent * index), index)
                radicands[index].append(base**remainder)
            if exponent != 0:
                is_divisor = sympy.S(exponent).is_Rational and exponent < 0
                power = self.convert_power(base, sympy.S(-exponent if is_divisor else exponent))
                (divisors if is_divisor else factors).append(power)
        factors += [
            create_call("root", self.to_node(sympy.Mul(*parts)), create_number(index))
            for index, parts in sorted(radicands.items())
        ]
        return self.join_term(Fraction(coefficient.p, coefficient.q), factors, divisors)

    def convert_power(self, base: Expression, exponent: Expression) -> Node:
        if exponent == 1:
            return self.to_node(base)
        if exponent.is_Rational and exponent.p == 1 and self.root_notation == "mixed":
            return create_call("root", self.to_node(base), create_number(exponent.q))
        return Power(self.to_node(base), self.to_node(exponent))

    def join_term(self, coefficient: Fraction, factors: list[Node], divisors: list[Node]) -> Node:
        size, divisor = abs(coefficient), Fraction(1)
        if not self.prefers_decimal or count_decimal_places(size) is None:
            size, divisor = Fraction(size.numerator), Fraction(size.denominator)
        numerator = create_product([Number(size), *sorted(factors, key=get_factor_rank)])
        denominator = create_product([Number(divisor), *sorted(divisors, key=get_factor_rank)])
        term = numerator if denominator == ONE else Quotient(numerator, denominator)
        return apply_sign(-1 if coefficient < 0 else 1, term)


CONVERTER = Converter()  # Real variables, and fractions rather than decimals.


def get_factor_rank(node: Node) -> tuple[int, str]:
    """Order factors as in 2πx²y(x + 1)√3·eˣ·sin x, with the imaginary unit last."""
    is_exponential = isinstance(node, Power) and isinstance(node.base, Number | Constant)
    base = get_base(node)
    if isinstance(base, Constant) and base.name != "e":
        return (0 if base.name == "pi" else 6), ""
    if isinstance(base, Symbol):
        return 1, base.name
    if isinstance(base, Call):
        return (3 if base.name == "root" else 5), ""
    return (4 if is_exponential else 2), ""


def order_terms(expression: Expression) -> list[Expression]:
    """Order by descending degree; in a number, the rational part is first and i is last."""
    terms: list[Expression] = expression.as_ordered_terms()
    if expression.is_number:
        terms.sort(
            key=lambda term: (term.has(sympy.I), not term.is_Rational, term.is_negative is True)
        )
        return terms
    x = next((symbol for symbol in expression.free_symbols if symbol.name == "x"), None)
    if len(expression.free_symbols) > 1 and x is not None and expression.is_polynomial():
        terms.sort(key=lambda term: -term.as_powers_dict()[x])
    if len(terms) == 2 and [term.could_extract_minus_sign() for term in terms] == [True, False]:
        is_descending = (
            expression.is_polynomial() and terms[1].free_symbols <= terms[0].free_symbols
        )
        return terms if is_descending else terms[::-1]
    return terms
