"""Differentiates one rule at a time."""

import sympy

from lemma.solver.algebra.conversion import Converter, Expression
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.calculus.notation import simplify_result
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    ONE,
    TWO,
    ZERO,
    Call,
    Negation,
    Node,
    Power,
    Product,
    Quotient,
    Sum,
    Symbol,
    apply_sign,
    contains_node,
    create_call,
    create_product,
    create_relation,
    is_call,
    split_sign,
    substitute_values,
)

POWER_RULE = "Use the power rule: multiply by the exponent, then lower the exponent by $1$."


class Differentiator:
    def __init__(self, variable: Node, converter: Converter) -> None:
        self.variable = variable
        self.converter = converter
        self.symbol = converter.to_sympy(variable)

    def create_derivative(self, body: Node) -> Node:
        return create_call("derivative", body, self.variable, ONE)

    def derive_derivative(self, body: Node) -> list[Rewrite]:
        derivation = Derivation(self.create_derivative(body))
        derivation.apply_deriver(self.resolve_derivatives)
        value = simplify_result(self.converter.to_sympy(derivation.current))
        derivation.add_change("Simplify.", self.converter.to_node(value))
        return derivation.rewrites

    def resolve_derivatives(self, node: Node) -> list[Rewrite]:
        derivation = Derivation(node)
        if is_call(node, "derivative"):
            derivation.add_steps([self.apply_rule(node.children[0])])
            derivation.apply_deriver(self.resolve_derivatives)
        else:
            derivation.derive_children(self.resolve_derivatives)
        return derivation.rewrites

    def has_variable(self, node: Node) -> bool:
        return contains_node(node, self.variable)

    def apply_rule(self, body: Node) -> Rewrite:
        value = self.converter.to_sympy(body)
        if not value.has(self.symbol):
            return Rewrite("The derivative of a constant is $0$.", ZERO)
        if body == self.variable:
            return Rewrite(f"The derivative of {format_inline(body)} is $1$.", ONE)
        if all(map(self.is_power_term, sympy.Add.make_args(value))) and self.is_expanded(body):
            reason = POWER_RULE
            if value.is_Add:
                reason = f"Differentiate term by term. {POWER_RULE}"
                if value.as_independent(self.symbol)[0] != 0:
                    reason += " A constant gives $0$."
            derivative = sympy.powsimp(value.diff(self.symbol), combine="exp")
            return Rewrite(reason, self.converter.to_node(derivative))
        match body:
            case Negation(operand):
                return Rewrite("", Negation(self.create_derivative(operand)))
            case Sum(terms):
                signed = map(split_sign, terms)
                parts = (apply_sign(sign, self.create_derivative(term)) for sign, term in signed)
                return Rewrite("Differentiate term by term.", Sum(tuple(parts)))
            case Product():
                return self.apply_product_rule(body)
            case Quotient():
                return self.apply_quotient_rule(body)
        return self.apply_chain_rule(body)

    def is_power_term(self, term: Expression) -> bool:
        base, exponent = term.as_independent(self.symbol, as_Add=False)[1].as_base_exp()
        return base in (self.symbol, 1) and not exponent.has(self.symbol)

    def is_expanded(self, body: Node) -> bool:
        """Return whether no part of `body` is a sum that holds the variable."""
        is_nested = any(isinstance(c, Sum) and self.has_variable(c) for c in body.children)
        return not is_nested and all(map(self.is_expanded, body.children))

    def apply_product_rule(self, body: Product) -> Rewrite:
        constants = [factor for factor in body.operands if not self.has_variable(factor)]
        first, *others = [factor for factor in body.operands if self.has_variable(factor)]
        if not others:
            product = create_product([*constants, self.create_derivative(first)])
            return Rewrite("A constant factor stays in front.", product)
        left, right = create_product([*constants, first]), create_product(others)
        terms = (
            Product((self.create_derivative(left), right)),
            Product((left, self.create_derivative(right))),
        )
        return Rewrite("Use the product rule, $(uv)' = u'v + uv'$.", Sum(terms))

    def apply_quotient_rule(self, body: Quotient) -> Rewrite:
        numerator, denominator = body.numerator, body.denominator
        if not self.has_variable(denominator):
            product = Product((Quotient(ONE, denominator), self.create_derivative(numerator)))
            return Rewrite("A constant factor stays in front.", product)
        terms = (
            Product((self.create_derivative(numerator), denominator)),
            Negation(Product((numerator, self.create_derivative(denominator)))),
        )
        reason = r"Use the quotient rule, $\left(\frac{u}{v}\right)' = \frac{u'v - uv'}{v^2}$."
        return Rewrite(reason, Quotient(Sum(terms), Power(denominator, TWO)))

    def apply_chain_rule(self, body: Node) -> Rewrite:
        inner_parts = [child for child in body.children if self.has_variable(child)]
        if isinstance(body, Power) and len(inner_parts) == 2:
            exponent = create_product([body.exponent, create_call("ln", body.base)])
            reason = r"Use $(u^v)' = u^v \cdot (v \ln u)'$."
            return Rewrite(reason, Product((body, self.create_derivative(exponent))))
        if not isinstance(body, Power | Call) or is_call(body, "factorial"):
            raise UnsupportedProblemError(f"no rule differentiates {body}")
        (inner,) = inner_parts
        substitute = sympy.Symbol("w" if contains_node(body, Symbol("u")) else "u", real=True)
        placeholder = (
            self.variable if inner == self.variable else self.converter.to_node(substitute)
        )
        symbol = self.converter.to_sympy(placeholder)
        outer = body.with_children([placeholder if c == inner else c for c in body.children])
        slope = sympy.powsimp(self.converter.to_sympy(outer).diff(symbol), combine="exp")
        slope = slope.subs(sympy.sign(symbol), symbol / abs(symbol))
        slope = slope.subs(sympy.tan(symbol) ** 2 + 1, sympy.sec(symbol) ** 2)
        slope_node = self.converter.to_node(slope)
        derivative = create_call("derivative", outer, placeholder, ONE)
        rule = format_inline(create_relation(derivative, slope_node))
        if inner == self.variable:
            return Rewrite(f"Use {rule}.", slope_node)
        product = Product(
            (substitute_values(slope_node, {placeholder: inner}), self.create_derivative(inner))
        )
        assignment = format_inline(create_relation(placeholder, inner))
        return Rewrite(f"Use the chain rule with {assignment} and {rule}.", product)
