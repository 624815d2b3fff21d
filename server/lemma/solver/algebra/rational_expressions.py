"""Steps that add, multiply, divide and reduce algebraic fractions."""

import math

import sympy

from lemma.solver.algebra.conversion import CONVERTER, Converter, Expression
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.algebra.factoring import create_factored_node
from lemma.solver.algebra.simplifier import Simplifier
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    ONE,
    Negation,
    Node,
    Power,
    Product,
    Quotient,
    Sum,
    apply_sign,
    contains_type,
    create_product,
    find_variables,
    get_base,
    get_factors,
    get_terms,
    split_sign,
    walk_tree,
)
from lemma.solver.syntax.numbers import get_rational

SIMPLIFIER = Simplifier(CONVERTER)


def is_division(node: Node) -> bool:
    if isinstance(node, Power):
        return (get_rational(node.exponent) or 0) < 0
    return isinstance(node, Quotient)


def has_division(node: Node) -> bool:
    return any(map(is_division, walk_tree(node)))


def list_divisors(node: Node) -> list[Node]:
    """Return the denominators in `node`, and the bases of its negative powers."""
    divisions = filter(is_division, walk_tree(node))
    return [n.denominator if isinstance(n, Quotient) else get_base(n) for n in divisions]


def is_simple_fraction(node: Node) -> bool:
    """Return whether `node` is a polynomial or a quotient of two."""
    node = split_sign(node)[1]
    parts = node.children if isinstance(node, Quotient) else (node,)
    return not any(map(has_division, parts))


def split_fraction(node: Node) -> tuple[int, Node, Node]:
    """Return the sign, numerator and denominator of a simple fraction."""
    sign, node = split_sign(node)
    if isinstance(node, Quotient):
        return sign, node.numerator, node.denominator
    return sign, node, ONE


def factor_polynomial(node: Node) -> Node:
    """Factor `node`, keeping the form as written if it has no factors."""
    if not find_variables(node):
        return CONVERTER.to_node(CONVERTER.to_sympy(node))
    factored = create_factored_node(CONVERTER.to_sympy(node))
    term_count = sum(len(get_terms(term)) for term in get_terms(node))
    is_irreducible = isinstance(factored, Sum) and len(factored.operands) == term_count
    return node if is_irreducible else factored


def derive_rational_form(node: Node) -> list[Rewrite]:
    """Write `node` as one fraction in lowest terms."""
    derivation = Derivation(node)
    if not is_simple_fraction(node) and not isinstance(node, Negation):
        derivation.derive_children(derive_operand)
    current = derivation.current
    if isinstance(current, Negation):
        derivation.derive_children(derive_rational_form)
    elif isinstance(current, Sum):
        add_fractions(derivation)
    elif isinstance(current, Power):
        value = create_factored_node(CONVERTER.to_sympy(current))
        is_reciprocal = is_division(current)
        reason = (
            "A negative exponent means the reciprocal." if is_reciprocal else "Apply the power."
        )
        derivation.add_change(reason, value)
    else:
        multiply_fractions(derivation)
    derivation.add_change("", create_reduced_node(CONVERTER.to_sympy(node)))
    return derivation.rewrites


def derive_operand(node: Node) -> list[Rewrite]:
    return [] if is_simple_fraction(node) else derive_rational_form(node)


def create_reduced_node(value: Expression) -> Node:
    """Write `value` in factored form, except over a monomial if the expanded form is shorter."""
    numerator, denominator = sympy.cancel(value).as_numer_denom()
    if denominator == 1:
        return CONVERTER.to_node(numerator)
    forms = [create_factored_node(numerator / denominator)]
    if numerator.is_Add and not denominator.is_Add:
        forms.append(Quotient(CONVERTER.to_node(numerator), CONVERTER.to_node(denominator)))
    return min(forms, key=lambda form: sum(not node.children for node in walk_tree(form)))


def factor_fraction(node: Node, includes_numerator: bool = True) -> Node:
    sign, numerator, denominator = split_fraction(node)
    numerator = factor_polynomial(numerator) if includes_numerator else numerator
    if denominator == ONE:
        return apply_sign(sign, numerator)
    return apply_sign(sign, Quotient(numerator, factor_polynomial(denominator)))


def multiply_fractions(derivation: Derivation) -> None:
    node = derivation.current
    if isinstance(node, Quotient) and not is_simple_fraction(node):
        sign, numerator, denominator = split_fraction(node.denominator)
        node = Product((node.numerator, apply_sign(sign, Quotient(denominator, numerator))))
        derivation.add_step("To divide, multiply by the reciprocal.", node)
    if isinstance(node, Product):
        factored = node.with_children([factor_fraction(factor) for factor in node.operands])
        derivation.add_change("Factor the numerators and the denominators.", factored)
        signs, numerators, denominators = zip(*map(split_fraction, factored.children), strict=True)
        product = Quotient(create_product(numerators), create_product(denominators))
        reason = "Multiply the numerators, and multiply the denominators."
        derivation.add_step(reason, apply_sign(math.prod(signs), product))
    else:
        derivation.add_change("Factor the numerator and the denominator.", factor_fraction(node))
    cancel_factors(derivation)


def cancel_factors(derivation: Derivation) -> None:
    _, numerator, denominator = split_fraction(derivation.current)
    common = sympy.gcd(CONVERTER.to_sympy(numerator), CONVERTER.to_sympy(denominator))
    if common != 1:
        reason = f"Cancel the common factor {format_inline(create_factored_node(common))}."
        derivation.add_step(reason, create_reduced_node(CONVERTER.to_sympy(derivation.current)))


def add_fractions(derivation: Derivation) -> None:
    terms = derivation.current.children
    denominators = [CONVERTER.to_sympy(split_fraction(term)[2]) for term in terms]
    common_node = split_fraction(terms[0])[2]
    if len(set(denominators)) > 1:
        factored = Sum(tuple(factor_fraction(term, includes_numerator=False) for term in terms))
        derivation.add_change("Factor the denominators.", factored)
        common = sympy.lcm_list(denominators)
        common_node = split_sign(create_factored_node(common))[1]
        terms = tuple(extend_fraction(term, common_node) for term in terms)
        reason = f"Write each term over the common denominator {format_inline(common_node)}."
        derivation.add_step(reason, Sum(terms))
    numerator = Sum(tuple(apply_sign(*split_fraction(term)[:2]) for term in terms))
    derivation.add_step("Combine the numerators.", Quotient(numerator, common_node))
    derivation.add_steps(
        SIMPLIFIER.derive_steps(numerator), lambda node: Quotient(node, common_node)
    )
    if derivation.current != create_reduced_node(CONVERTER.to_sympy(derivation.current)):
        derivation.add_change("Factor.", factor_fraction(derivation.current))
    cancel_factors(derivation)


def extend_fraction(term: Node, common: Node) -> Node:
    sign, numerator, denominator = split_fraction(term)
    ratio = CONVERTER.to_sympy(common) / CONVERTER.to_sympy(denominator)
    ratio_sign, multiplier = split_sign(create_factored_node(ratio))
    extended = Quotient(multiply_numerator(numerator, multiplier), common)
    return apply_sign(sign * ratio_sign, extended)


def multiply_numerator(numerator: Node, multiplier: Node, converter: Converter = CONVERTER) -> Node:
    """Write the product with its monomial part first, as in 3x(x + 1)."""
    parts = get_factors(create_product([numerator, multiplier]))
    brackets = [p for p in parts if contains_type(p, Sum)]
    monomial = sympy.Mul(*(CONVERTER.to_sympy(p) for p in parts if p not in brackets))
    sign, monomial_node = split_sign(converter.to_node(monomial))
    return apply_sign(sign, create_product([monomial_node, *brackets]))
