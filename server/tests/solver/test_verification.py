"""A method that goes wrong must lead to no answer, never to a wrong one."""

import pytest

from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.syntax.parser import parse_formula
from lemma.solver.tasks import solve_problem


@pytest.mark.parametrize(
    ("problem", "method", "wrong_result"),
    [
        ("2 + 2", "expression.derive_simplification", "5"),
        ("expand (x + 1)^2", "expression.derive_simplification", "x^2 + 1"),
        ("factor x^2 - 1", "factorization.derive_factorization", "(x - 1)^2"),
        ("3x = 12", "equation.derive_solutions", "x = 3"),
        ("2x > 4", "inequality.derive_bounds", "x >= 2"),
        ("derivative of x^3", "derivative.Differentiator.derive_derivative", "3x^3"),
        ("integrate x", "integral.Integrator.resolve_integrals", "x^2"),
        ("integral of x from 0 to 2", "integral.Integrator.resolve_integrals", "x^2"),
        ("lim x->0 sin(x)/x", "limit.LimitSolver.derive_steps", "0"),
    ],
)
def test_abstains_when_a_method_gives_a_wrong_result(monkeypatch, problem, method, wrong_result):
    rewrites = [Rewrite("A wrong step.", parse_formula(wrong_result))]
    monkeypatch.setattr(f"lemma.solver.kinds.{method}", lambda *_: rewrites)

    assert solve_problem(problem) is None


@pytest.mark.parametrize("problem", ["x^2 = 4", "|x| = 2"])
def test_abstains_when_a_method_misses_a_root(monkeypatch, problem):
    rewrites = [Rewrite("An incomplete step.", parse_formula("x = 2"))]
    monkeypatch.setattr("lemma.solver.kinds.equation.derive_solutions", lambda *_: rewrites)

    assert solve_problem(problem) is None
