"""Factors one polynomial completely."""

import sympy

from lemma.solver.algebra.conversion import CONVERTER
from lemma.solver.algebra.derivation import Derivation, Rewrite, get_result
from lemma.solver.algebra.factoring import derive_factorization, factor_shared_bracket
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.kinds.expression import EXPRESSION_VERIFICATION
from lemma.solver.outcome import Form, Outcome, ValueAnswer
from lemma.solver.reading.request import Request
from lemma.solver.syntax.nodes import Node, Sum, contains_type, get_terms, has_nested_sum
from lemma.solver.verification.comparison import are_equivalent, require_verified


def factor_expression(request: Request) -> Outcome:
    problem = request.formulas[0]
    polynomial = sympy.expand(CONVERTER.to_sympy(problem))
    if not contains_type(problem, Sum) or not polynomial.is_polynomial() or polynomial.is_number:
        raise UnsupportedProblemError(f"expression {polynomial} is not a polynomial with terms")
    if not all(generator.is_Symbol for generator in sympy.Poly(polynomial).gens):
        raise UnsupportedProblemError(f"polynomial {polynomial} has irrational coefficients")
    expanded = CONVERTER.to_node(polynomial)
    rewrites = factor_shared_bracket(problem) or factor_expanded(problem, expanded)
    result = get_result(problem, rewrites)
    require_verified(are_equivalent(problem, result), "the factors differ from the problem")
    return Outcome(problem, rewrites, ValueAnswer(result, Form.FACTORED), EXPRESSION_VERIFICATION)


def factor_expanded(problem: Node, expanded: Node) -> list[Rewrite]:
    derivation = Derivation(problem)
    if has_nested_sum(problem):
        derivation.add_step("Multiply out the brackets and combine like terms.", expanded)
    elif len(get_terms(problem)) > len(get_terms(expanded)):
        derivation.add_step("Combine like terms.", expanded)
    prime = "No two polynomials with rational coefficients multiply to this, so it is prime."
    if isinstance(expanded, Sum):
        derivation.add_steps(derive_factorization(expanded) or [Rewrite(prime, expanded)])
    return derivation.rewrites
