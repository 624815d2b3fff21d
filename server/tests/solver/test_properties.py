from hypothesis import given, settings
from hypothesis import strategies as st

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.kinds.dispatch import solve_request
from lemma.solver.reading.reader import read_request
from lemma.solver.syntax.latex import format_latex
from lemma.solver.tasks import check_answer, find_step_corrections
from lemma.solver.verification.comparison import are_equivalent, compile_statement
from lemma.solver.verification.evaluation import COMPLEX, PRECISE_CONTEXT

SEEDED = settings(derandomize=True, deadline=None, database=None, max_examples=50)
FRAGMENTS = [
    *"0123456789xyeia+-*/^=<>()[]{}|.,;:!%°_ \n\\$√π²½∫→±'?",
    *["sin", "log", "sqrt", r"\frac", r"\sqrt", "lim", "d/dx", "dx", "solve ", " for ", " of "],
    *["two ", "hundred ", "thirds", " to ", "km", "check ", " or ", "root(", "f(x)", "0th"],
]

any_text = st.text(max_size=40) | st.lists(st.sampled_from(FRAGMENTS), max_size=14).map("".join)
coefficients = st.integers(-9, 9).filter(bool)
linear_forms = st.builds("({}x + {})".format, coefficients, coefficients)


def combine_operands(operands):
    templates = st.sampled_from(["({} + {})", "({} - {})", "({})({})", "({})/({})", "({})^2 + {}"])
    return st.builds(str.format, templates, operands, operands)


def fill_templates(*templates):
    return st.builds(
        str.format, st.sampled_from(templates), linear_forms, linear_forms, coefficients
    )


numbers = coefficients.map(str) | st.sampled_from(["2/3", "0.25", "sqrt(8)", "1 1/2"])
expressions = st.recursive(numbers | linear_forms, combine_operands, max_leaves=4)
polynomial_equations = fill_templates("{} = {}/{}", "{}{} = {}", "{}^2 = {} + {}", "3{} - {} = {}x")
other_equations = fill_templates("sqrt{} = {}", "|{}| = {}", "{}/{} = {}", "2^{} = 4^{}")
inequalities = fill_templates("{} < {}/{}", "{}{} >= {}", "{}/{} <= {}", "|{0}| > {2}")


def solve_text(text):
    try:
        return solve_request(read_request(text))
    except UnsupportedProblemError:
        return None


def list_truth_values(statement, positions, evaluator=COMPLEX):
    is_satisfied = compile_statement(statement, evaluator)
    return [is_satisfied({"x": position}) for position in positions]


def list_statements(outcome):
    """Leave out the lines with ±, which are not single statements."""
    return [r.result for r in outcome.rewrites if r"\pm" not in format_latex(r.result)]


@settings(SEEDED, max_examples=600)
@given(any_text)
def test_the_reader_accepts_or_rejects_any_text(text):
    try:
        assert read_request(text).formulas
    except UnsupportedProblemError:
        return


@settings(SEEDED, max_examples=150)
@given(st.sampled_from(["x^2 = 4", "2 + 2", "x^2 < 4", "x + y = 2, x = y"]), any_text)
def test_any_answer_gets_a_verdict(problem, answer):
    assert check_answer(problem, answer) in ("correct", "incorrect", "unreadable")


@settings(SEEDED, max_examples=150)
@given(any_text, st.integers(-99, 99), st.integers(-99, 99))
def test_a_true_equality_is_never_corrected(text, left, right):
    corrections = find_step_corrections(f"1. {text}\n2. So ${left} + {right} = {left + right}$.")

    assert all(correction.step_number != 2 for correction in corrections)


@SEEDED
@given(expressions)
def test_every_step_keeps_the_value_of_an_expression(text):
    if outcome := solve_text(f"simplify {text}"):
        assert all(are_equivalent(outcome.problem, step.result) for step in outcome.rewrites)


@SEEDED
@given(polynomial_equations)
def test_every_step_keeps_exactly_the_roots_of_a_polynomial_equation(text):
    outcome = solve_text(text)
    roots = [COMPLEX.evaluate_node(root) for root in getattr(outcome.answer, "roots", ())]
    positions = [*roots, *map(PRECISE_CONTEXT.mpf, range(-4, 5))]
    expected = list_truth_values(outcome.problem, positions)

    assert all(list_truth_values(line, positions) == expected for line in list_statements(outcome))


@SEEDED
@given(other_equations)
def test_no_step_loses_a_root(text):
    if outcome := solve_text(text):
        roots = [COMPLEX.evaluate_node(root) for root in outcome.answer.roots]

        assert all(all(list_truth_values(line, roots)) for line in list_statements(outcome))


@SEEDED
@given(inequalities)
def test_every_step_keeps_the_solutions_of_an_inequality(text):
    outcome = solve_text(text)
    positions = [PRECISE_CONTEXT.mpf(index) / 2 + 0.013 for index in range(-12, 13)]
    expected = list_truth_values(outcome.problem, positions)

    assert all(list_truth_values(line, positions) == expected for line in list_statements(outcome))
