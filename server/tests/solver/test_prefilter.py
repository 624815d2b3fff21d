import pytest

from lemma.solver.prefilter import may_be_problem


@pytest.mark.parametrize(
    "text",
    ["3x−4=11", "½ + ¾", "６×７", "twelve times eleven", "derivative of sin x", "sine of pi"],
)
def test_passes_a_problem(text):
    assert may_be_problem(text)


def test_rejects_prose_without_math():
    assert not may_be_problem("Write an email to my landlord about the heating")


def test_rejects_a_general_question_with_a_number():
    assert not may_be_problem("Why did the Western Roman Empire fall in 476?")


def test_rejects_long_prose_with_numbers():
    assert not may_be_problem("Tom bought 3 apples and then went home. " * 8)
