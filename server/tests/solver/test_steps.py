from lemma.solver.tasks import solve_problem


def get_steps(text):
    return [(step.reason, step.formula) for step in solve_problem(text).steps]


def get_reasons(text):
    return " ".join(reason for reason, _ in get_steps(text))


def test_solves_a_linear_equation_one_operation_at_a_time():
    assert get_steps("3x - 4 = 11") == [
        ("Add $4$ to both sides.", "3x = 15"),
        ("Divide both sides by $3$.", "x = 5"),
    ]


def test_follows_the_order_of_operations():
    formulas = [formula for _, formula in get_steps("2 + 3 * (5 - 1)^2")]

    assert formulas == [r"2 + 3 \cdot 4^{2}", r"2 + 3 \cdot 16", "2 + 48", "50"]


def test_adds_fractions_over_a_common_denominator():
    formulas = [formula for _, formula in get_steps("1/6 + 1/3")]

    assert formulas == [r"\frac{1}{6} + \frac{2}{6}", r"\frac{3}{6}", r"\frac{1}{2}"]


def test_factors_a_quadratic_that_has_rational_roots():
    assert get_steps("x^2 - 5x + 4 = 0")[0][1] == "(x - 1)(x - 4) = 0"


def test_uses_the_method_that_the_problem_names():
    assert "quadratic formula" in get_reasons("Solve x^2 - 5x + 4 = 0 using the quadratic formula")


def test_completes_the_square_on_request():
    formulas = [formula for _, formula in get_steps("Solve x^2 + 6x = 7 by completing the square")]

    assert formulas[:2] == ["x^{2} + 6x + 9 = 16", "(x + 3)^{2} = 16"]


def test_says_when_an_inequality_is_reversed():
    assert "reverse the inequality" in get_reasons("-2x > 6")


def test_rejects_an_extraneous_root_with_a_step():
    reason, formula = get_steps("sqrt(x + 2) = x")[-1]

    assert "$x = -1$" in reason
    assert "extraneous" in reason
    assert formula == "x = 2"


def test_names_the_rule_of_each_derivative():
    assert "product rule" in get_reasons("derivative of x^2 sin x")


def test_states_the_assumption_that_a_rearranged_formula_needs():
    assert "not zero" in get_reasons("solve v = u + at for t")


def test_states_the_assumption_that_variables_are_positive():
    assert "variables are positive" in get_reasons("simplify sqrt(x^2) * 2^x")
