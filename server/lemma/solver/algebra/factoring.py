"""Steps that factor a polynomial over the rationals."""

import sympy

from lemma.solver.algebra.conversion import CONVERTER, Expression
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    ONE,
    TWO,
    Negation,
    Node,
    Power,
    Product,
    Quotient,
    Sum,
    apply_sign,
    create_product,
    create_relation,
    get_factors,
    get_terms,
    split_sign,
)
from lemma.solver.syntax.numbers import create_number, create_power

DIFFERENCE_OF_SQUARES = "Use the difference of squares, $a^2 - b^2 = (a - b)(a + b)$."
Factors = list[tuple[Expression, int]]  # Irreducible polynomials with their multiplicities.


def create_factored_node(expression: Expression) -> Node:
    """Write a rational function as a quotient of irreducible factors."""
    parts = sympy.fraction(sympy.cancel(expression))
    numerator_content, numerator_factors = sympy.factor_list(parts[0])
    denominator_content, denominator_factors = sympy.factor_list(parts[1])
    content = numerator_content / denominator_content
    numerator = create_factor_product(abs(content.p), numerator_factors)
    denominator = create_factor_product(content.q, denominator_factors)
    result = numerator if denominator == ONE else Quotient(numerator, denominator)
    return apply_sign(-1 if content < 0 else 1, result)


def create_factor_product(content: int, factors: Factors) -> Node:
    def get_rank(factor: tuple[Expression, int]) -> tuple[bool, int, Expression, str]:
        constant = factor[0].as_coeff_Add()[0]
        return factor[0].is_Add, sympy.total_degree(factor[0]), -constant, str(factor[0])

    powers = (
        create_power(CONVERTER.to_node(base), count)
        for base, count in sorted(factors, key=get_rank)
    )
    return create_product([create_number(content), *powers])


def derive_factorization(node: Node) -> list[Rewrite]:
    """Factor the expanded polynomial `node` completely."""
    polynomial = CONVERTER.to_sympy(node)
    derivation = Derivation(node)
    common = find_common_factor(polynomial)
    primitive = sympy.expand(polynomial / common)
    sign, common_node = split_sign(CONVERTER.to_node(common))

    def restore_common_factor(rest: Node) -> Node:
        is_one = common_node == ONE and sign > 0
        return rest if is_one else apply_sign(sign, create_product([common_node, rest]))

    if common != 1 and polynomial.is_Add:
        reason = f"Take out the common factor {CONVERTER.format_inline(common)}."
        derivation.add_step(reason, restore_common_factor(CONVERTER.to_node(primitive)))
    derivation.add_steps(factor_primitive(primitive), restore_common_factor)
    return derivation.rewrites


def find_common_factor(polynomial: Expression) -> Expression:
    """Return the greatest common factor of the terms, with the sign of the leading term."""
    poly = sympy.Poly(polynomial)
    exponents, rest = poly.terms_gcd()
    content = polynomial.as_content_primitive()[0] * sympy.sign(rest.LC())
    return content * sympy.Mul(*(x**n for x, n in zip(poly.gens, exponents, strict=True)))


def factor_primitive(polynomial: Expression) -> list[Rewrite]:
    """Factor a polynomial whose terms have no common factor."""
    factors = sympy.factor_list(polynomial)[1]
    if sum(count for _, count in factors) < 2:
        return []
    complete = create_factor_product(1, factors)
    rewrites = (
        factor_binomial(polynomial)
        or factor_trinomial(polynomial)
        or factor_by_grouping(polynomial)
        or factor_by_root(polynomial, factors)
        or factor_squares(factors)
    )
    if not rewrites:
        return [Rewrite("Group the terms and factor.", complete)]
    derivation = Derivation(rewrites[-1].result, rewrites)
    derivation.derive_children(factor_further)
    is_merged = len(get_factors(complete)) < sum(
        len(get_factors(factor)) for factor in get_factors(derivation.current)
    )
    derivation.add_step("Write repeated factors as powers." if is_merged else "", complete)
    return derivation.rewrites


def factor_further(node: Node) -> list[Rewrite]:
    return factor_primitive(CONVERTER.to_sympy(node)) if isinstance(node, Sum) else []


def find_exact_root(term: Expression, index: int) -> Expression | None:
    coefficient, monomial = term.as_coeff_Mul()
    root, is_exact = sympy.integer_nthroot(abs(coefficient), index)
    powers = {} if monomial == 1 else monomial.as_powers_dict()
    if not is_exact or any(count % index for count in powers.values()):
        return None
    return root * sympy.Mul(*(base ** (count // index) for base, count in powers.items()))


def multiply_polynomials(*factors: Expression) -> Node:
    return Product(tuple(CONVERTER.to_node(sympy.expand(factor)) for factor in factors))


def factor_binomial(polynomial: Expression) -> list[Rewrite]:
    terms = sympy.Poly(polynomial).as_expr().as_ordered_terms()
    if len(terms) != 2:
        return []
    terms.sort(key=lambda term: term.could_extract_minus_sign())
    is_difference = terms[1].could_extract_minus_sign()
    a, b = (find_exact_root(term, 2) for term in terms)
    if is_difference and a and b:
        return [Rewrite(DIFFERENCE_OF_SQUARES, multiply_polynomials(a - b, a + b))]
    a, b = (find_exact_root(term, 3) for term in terms)
    if not (a and b):
        return []
    name, sign, opposite = ("difference", "-", "+") if is_difference else ("sum", "+", "-")
    reason = f"Use the {name} of cubes, $a^3 {sign} b^3 = (a {sign} b)(a^2 {opposite} ab + b^2)$."
    b = -b if is_difference else b
    return [Rewrite(reason, multiply_polynomials(a + b, a**2 - a * b + b**2))]


def factor_trinomial(polynomial: Expression) -> list[Rewrite]:
    terms = polynomial.as_ordered_terms()
    if len(terms) != 3:
        return []
    (a, first), (b, middle), (c, last) = (term.as_coeff_Mul() for term in terms)
    root = sympy.sqrt(b**2 - 4 * a * c)
    u, v = find_exact_root(first, 2), find_exact_root(last, 2)
    if first * last != middle**2 or not root.is_Integer or not (u and v):
        return []
    p, q = (b + root) / 2, (b - root) / 2
    left, right = ((a * u + n * v).as_content_primitive()[1] for n in (p, q))
    if root == 0:
        sign = "+" if b > 0 else "-"
        reason = f"This is a perfect square, $a^2 {sign} 2ab + b^2 = (a {sign} b)^2$."
        return [Rewrite(reason, create_factor_product(1, [(left, 2)]))]
    numbers = f"The numbers ${p}$ and ${q}$ have product ${a * c}$ and sum ${b}$."
    if a == 1:
        return [Rewrite(f"{numbers} Use them to factor.", multiply_polynomials(left, right))]
    split = [terms[0], p * middle, q * middle, terms[2]]
    reason = f"{numbers} Use them to split the middle term."
    return [Rewrite(reason, Sum(tuple(map(CONVERTER.to_node, split)))), *factor_pairs(split)]


def factor_by_grouping(polynomial: Expression) -> list[Rewrite]:
    terms = polynomial.as_ordered_terms()
    if len(terms) != 4:
        return []
    return factor_pairs(terms) or factor_pairs([terms[index] for index in (0, 2, 1, 3)])


def factor_pairs(terms: list[Expression]) -> list[Rewrite]:
    pairs = [terms[0] + terms[1], terms[2] + terms[3]]
    commons = [find_common_factor(pair) for pair in pairs]
    first, second = (
        sympy.expand(pair / common) for pair, common in zip(pairs, commons, strict=True)
    )
    if first != second:
        return []
    shared = CONVERTER.to_node(first)
    signed = (split_sign(CONVERTER.to_node(common)) for common in commons)
    grouped = Sum(tuple(apply_sign(sign, Product((common, shared))) for sign, common in signed))
    return [
        Rewrite("Take the common factor out of each pair of terms.", grouped),
        Rewrite(f"Take out {format_inline(shared)}.", multiply_polynomials(first, sum(commons))),
    ]


def factor_squares(factors: Factors) -> list[Rewrite]:
    """Factor a perfect square trinomial minus a square, such as x² + 2x + 1 - y²."""
    if [count for _, count in factors] != [1, 1]:
        return []
    first, second = (base for base, _ in factors)
    halves = [(first + second) / 2, (first - second) / 2]
    if sorted(len(sympy.Add.make_args(half)) for half in halves) != [1, 2]:
        return []
    a, b = (Power(split_sign(CONVERTER.to_node(half))[1], TWO) for half in halves)
    return [
        Rewrite("Three of the terms form a perfect square.", Sum((a, Negation(b)))),
        Rewrite(DIFFERENCE_OF_SQUARES, multiply_polynomials(first, second)),
    ]


def factor_shared_bracket(node: Node) -> list[Rewrite]:
    """Factor a sum whose terms all have the same bracket, such as 3b(b - 2) - 13(b - 2)."""
    terms = [get_factors(split_sign(term)[1]) for term in get_terms(node)]
    shared = [f for f in terms[0] if isinstance(f, Sum) and all(f in term for term in terms)]
    if len(terms) < 2 or not shared:
        return []
    bracket = CONVERTER.to_sympy(shared[0])
    product = multiply_polynomials(bracket, sympy.cancel(CONVERTER.to_sympy(node) / bracket))
    derivation = Derivation(node)
    derivation.add_step(
        f"Every term has the factor {format_inline(shared[0])}. Take it out.", product
    )
    complete = create_factored_node(CONVERTER.to_sympy(node))
    if set(get_factors(complete)) != set(get_factors(product)):
        derivation.add_step("Factor each bracket further.", complete)
    return derivation.rewrites


def factor_by_root(polynomial: Expression, factors: Factors) -> list[Rewrite]:
    linear = [base for base, _ in factors if sympy.total_degree(base) == 1]
    if len(polynomial.free_symbols) > 1 or not linear:
        return []
    (variable,) = polynomial.free_symbols
    roots = {-base.coeff(variable, 0) / base.coeff(variable): base for base in linear}
    root = min(roots, key=lambda value: (value.q, abs(value)))
    assignment = create_relation(CONVERTER.to_node(variable), CONVERTER.to_node(root))
    reason = (
        f"Try divisors of the constant term: {format_inline(assignment)} gives zero, "
        f"so divide by {CONVERTER.format_inline(roots[root])}."
    )
    return [Rewrite(reason, multiply_polynomials(roots[root], sympy.quo(polynomial, roots[root])))]
