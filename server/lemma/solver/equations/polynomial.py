"""Steps for polynomial equations."""

import sympy

from lemma.solver.algebra.conversion import CONVERTER, Expression, compute_power
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.algebra.factoring import derive_factorization
from lemma.solver.equations.context import Context, RelationDerivation
from lemma.solver.equations.kernels import get_substitute, isolate_kernel, solve_by_substitution
from lemma.solver.equations.linear import (
    divide_sides,
    simplify_sides,
    solve_linear,
    subtract_from_sides,
    swap_sides,
)
from lemma.solver.equations.quadratic import apply_quadratic_formula, complete_square
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.request import Option
from lemma.solver.syntax.nodes import (
    NO_SOLUTION,
    ZERO,
    Node,
    Power,
    Relation,
    create_disjunction,
    create_relation,
    find_variables,
    get_base,
    get_factors,
    replace_nodes,
    split_sign,
    walk_tree,
)
from lemma.solver.syntax.numbers import create_number, get_integer

MAX_DEGREE = 12
ROOT_NAMES = {2: "square root", 3: "cube root"}


def get_polynomial(relation: Relation, context: Context) -> Expression:
    """Return left - right as a SymPy `Poly` in the variable."""
    left, right = map(context.converter.to_sympy, (relation.left, relation.right))
    return sympy.Poly(left - right, context.symbol)


def solve_polynomial(relation: Relation, context: Context) -> list[Rewrite]:
    degree = get_polynomial(relation, context).degree()
    if degree <= 1:
        return solve_linear(relation, context)
    if degree > MAX_DEGREE or len(find_variables(relation)) > 1:
        raise UnsupportedProblemError(f"degree {degree} is too high or the equation has parameters")
    derivation = RelationDerivation(relation)
    uses_formula = Option.QUADRATIC_FORMULA in context.options and degree == 2
    power = find_only_power(relation, context)
    if relation.right == ZERO and len(find_variable_factors(relation.left, context)) > 1:
        if not uses_formula:
            return split_factors(derivation, context)
    elif power and not uses_formula and (degree == 2 or not context.allows_complex):
        return take_roots(derivation, power, context)
    if degree == 2 and context.options & {Option.COMPLETING_SQUARE, Option.SQUARE_ROOT}:
        return take_roots(derivation, complete_square(derivation, context), context)
    write_standard_form(derivation, context)
    if uses_formula:
        return apply_quadratic_formula(derivation, context)
    return solve_standard_form(derivation, context)


def solve_standard_form(derivation: RelationDerivation, context: Context) -> list[Rewrite]:
    polynomial = get_polynomial(derivation.relation, context)
    if polynomial.domain.is_ZZ and not polynomial.is_irreducible:
        rewrites = derive_factorization(derivation.relation.left)
        derivation.add_steps(rewrites, lambda left: create_relation(left, ZERO))
        return split_factors(derivation, context)
    power = find_only_power(derivation.relation, context)
    if power and (polynomial.degree() == 2 or not context.allows_complex):
        return take_roots(derivation, power, context)
    if polynomial.degree() == 2:
        return apply_quadratic_formula(derivation, context)
    if power and polynomial.degree() <= 4:
        roots = (sympy.expand_complex(root) for root in sympy.roots(polynomial))
        cases = (context.create_equation(context.symbol, root) for root in roots)
        reason = "Take the roots. They are evenly spaced on a circle in the complex plane."
        derivation.add_step(reason, create_disjunction(cases))
        return derivation.rewrites
    (step,), reduced = polynomial.deflate()
    if step == 1 or reduced.degree() != 2:
        raise UnsupportedProblemError(f"polynomial {polynomial} has no factor of degree 1 or 2")
    kernel, left = Power(context.variable, create_number(step)), derivation.relation.left
    substituted = reduced.as_expr(context.converter.to_sympy(get_substitute(context)))
    replacements = {left: context.converter.to_node(substituted)}
    return derivation.rewrites + solve_by_substitution(
        derivation.relation, kernel, replacements, context
    )


def write_standard_form(derivation: RelationDerivation, context: Context) -> None:
    """Bring the relation to `p(x) = 0`, with coprime coefficients and a positive leading one."""
    simplify_sides(derivation, context)
    left_degree, right_degree = (
        sympy.degree(s, context.symbol) for s in derivation.get_sides(context)
    )
    if right_degree > left_degree:
        swap_sides(derivation)
    subtract_from_sides(derivation, context, derivation.get_sides(context)[1])
    left = derivation.get_sides(context)[0]
    content = left.as_content_primitive()[0] * sympy.sign(sympy.LC(left, context.symbol))
    divide_sides(derivation, context, content)
    ordered = CONVERTER.to_node(derivation.get_sides(context)[0])
    reason = "Write the terms in order of degree."
    derivation.add_change(reason, derivation.relation.with_children([ordered, ZERO]))


def find_variable_factors(node: Node, context: Context) -> list[Node]:
    factors = (part for factor in get_factors(split_sign(node)[1]) for part in get_factors(factor))
    return [factor for factor in factors if context.has_variable(factor)]


def split_factors(derivation: RelationDerivation, context: Context) -> list[Rewrite]:
    bases = list(map(get_base, find_variable_factors(derivation.relation.left, context)))
    reason = "A product is zero only if a factor is zero. Set each factor to zero."
    if len(bases) == 1:
        reason = "A power is zero only if its base is zero."
    derivation.add_step(reason, create_disjunction(create_relation(base, ZERO) for base in bases))
    return derivation.solve_cases(context)


def find_only_power(relation: Relation, context: Context) -> Power | None:
    """Return the power that holds every occurrence of the variable, as in 2(x - 1)² + 3 = 11."""
    powers = (n for n in walk_tree(relation) if isinstance(n, Power) and context.has_variable(n))
    power = next(powers, None)
    if power is None or context.has_variable(replace_nodes(relation, {power: ZERO})):
        return None
    power_degree = sympy.degree(context.converter.to_sympy(power), context.symbol)
    is_linear_in_power = power_degree == get_polynomial(relation, context).degree()
    return power if is_linear_in_power and (get_integer(power.exponent) or 0) > 1 else None


def take_roots(derivation: RelationDerivation, power: Power, context: Context) -> list[Rewrite]:
    value = context.converter.to_sympy(isolate_kernel(derivation, power, context))
    index = get_integer(power.exponent) or 2
    is_even = index % 2 == 0
    if is_even and value.is_negative and not context.allows_complex:
        derivation.add_step("An even power of a real number is never negative.", NO_SOLUTION)
        return derivation.rewrites
    root = compute_power(value, sympy.Rational(1, index))
    if is_even and value.is_negative:
        root = sympy.I * sympy.sqrt(-value)
    reason = f"Take the {ROOT_NAMES.get(index, f'{index}th root')} of both sides"
    reason += ", with both signs." if is_even and value != 0 else "."
    reason += r" Use $\sqrt{-1} = i$." if root.has(sympy.I) else ""
    roots = [-root, root] if is_even else [root]
    cases = (create_relation(power.base, context.converter.to_node(root)) for root in roots)
    derivation.add_step(reason, create_disjunction(cases))
    return derivation.solve_cases(context)
