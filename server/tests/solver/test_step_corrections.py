import pytest

from lemma.solver.tasks import find_step_corrections


def test_gives_the_right_value_of_a_false_equality():
    (correction,) = find_step_corrections("1. Multiply: $7 \\times 8 = 54$.")

    assert correction.claimed_formula == r"7 \cdot 8 = 54"
    assert correction.corrected_formula == r"7 \cdot 8 = 56"


@pytest.mark.parametrize(
    "markdown",
    [
        "1. Start: 2 + 2 = 4\n2. Then 4 * 3 = 13\n\nAnswer: 13",
        "1. Start.\n\n1. The numbering restarts: 4 * 3 = 13",
        "**Step 1:** Start.\n1. A nested item.\n\n### Step 2\n$$\n4 \\cdot 3 = 13\n$$",
    ],
)
def test_numbers_a_step_by_its_position(markdown):
    assert [correction.step_number for correction in find_step_corrections(markdown)] == [2]


def test_gives_no_step_number_outside_the_steps():
    assert find_step_corrections("So 12 + 30 = 43.")[0].step_number is None


@pytest.mark.parametrize(
    "step",
    [
        "She has 12 + 30 = 43 apples.",
        "The cost is $3 × 12 = $38.",
        r"\(\frac{1}{2} + \frac{1}{3} = \frac{2}{5}\)",
        "Total = 1,200 + 350 = 1,650",
        r"$\text{total} = 5 \times 6 = 35$",
        "$x = 10 / 4 = 2.7$",
        "**7 * 8 = 54**",
        "10 / 3 = 3.5",
        r"$0.2 \times 50 = 11$",
        "Day 2: 6 x 7 = 41",
    ],
)
def test_finds_a_false_equality(step):
    assert len(find_step_corrections(f"1. {step}")) == 1


@pytest.mark.parametrize(
    "step",
    [
        "10 / 3 = 3.33",
        "2 / 3 = 0.66",
        "$\\sqrt{2} = 1.414$",
        "3.33 * 3 = 10",
        "1.07 * 1234.56 = 1321",
        "33.3 * 3 = 100",
        "100 / 7 = 14",
        "1234 * 5678 = 7,000,000",
    ],
)
def test_allows_for_rounding(step):
    assert find_step_corrections(f"1. {step}") == []


@pytest.mark.parametrize(
    "step",
    [
        "7*8*9 = 504",
        "2x + 3 = 9",
        "x + 2 + 3 = 9",
        "$3 + 4 = 2x$",
        "3 + 4 = 14 - y",
        "20% of 50 + 5 = 15",
        "Half of 8 + 2 = 6",
        "3 apples + 2 * 4 = 11",
        "5 boxes of pens * 2 + 1 = 11",
        "17 / 5 = 3 remainder 2",
        "17 ÷ 5 = 3 R 2",
        "0.25 * 100 = 25%",
        "15/60 = 25%",
        "80 + 10% = 88",
        "2 + 3 = 5 * 4 = 20",
        "1 + 2 + ... + 10 = 55",
        "500,000 * 4 = 2 million",
        "30 + 30 = 1 hour",
        "50 + 50 = $1",
        "1.200 + 300 = 1.500",
        "2,5 * 4 = 10",
        "This gives 2 + 1 = 5, which is false.",
        "9 + 5 = 2 (mod 12)",
        "`1 + 1 = 3`",
        "From 9:30 - 8:00 = 90",
        r"$\sin(30) + 1 = 1.5$",
        "1 = 100 cents",
        "3 + 4 = 1 week",
        "9 + 5 = 2 pm",
        "Day 1 - 5 + 3 = 8",
        "10 - 15 = 5 dollars short",
        "6 ÷ 2(1 + 2) = 1",
        "Substituting gives $3 - 3 = 4$, so the system is inconsistent.",
        "3 * 1/2 = 1 1/2",
    ],
)
def test_skips_an_equality_that_may_be_true(step):
    assert find_step_corrections(f"1. {step}") == []
