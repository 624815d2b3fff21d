"""Rejects most prose in the calling process, so that it never waits for a solver process."""

import re

MAX_PROBLEM_LENGTH = 1200
MAX_WORD_COUNT = 36
MATH_HINT = re.compile(
    r"""(?ix)
      [\d=<>+*/^\\|²³¹¼-¾π×÷\u2070-\u209f\u2150-\u215e\u2200-\u22ff]
    | \b(?:sqrt|deriv|differentiate|integra|antideriv|simplify|lim|how\ many)
    | \b(?:plus|minus|times|over|divided|squared|cubed|root|factorial|percent|equals?|half)\b
    | \b(?:sine?|cos|cosine|tan|tangent|ln|log|logarithm)\b
    | \b(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen)\b
    | \b(?:twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand|million)\b
    """
)
# Words of stories and general questions, which no instruction uses.
PROSE_HINT = re.compile(
    r"(?i)\b(?:why|who|whose|she|they|his|her|their|were|was|had|because|people|best)\b"
)
WORD = re.compile(r"(?<![\\\w])(?!sqrt|sin|cos|tan|log)[^\W\d]{3,}")


def may_be_problem(text: str) -> bool:
    """Every problem has a digit, a math sign or a math word, and no instruction is long."""
    return (
        len(text) <= MAX_PROBLEM_LENGTH
        and len(WORD.findall(text)) <= MAX_WORD_COUNT
        and PROSE_HINT.search(text) is None
        and MATH_HINT.search(text) is not None
    )
