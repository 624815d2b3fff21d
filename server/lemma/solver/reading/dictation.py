"""Rewrites spoken math ("three x squared minus four") as keyboard notation."""

import re
from fractions import Fraction

from lemma.solver.errors import UnsupportedProblemError

SMALL_NUMBERS = {
    word: value
    for value, word in enumerate(
        re.findall(
            r"\w+",
            "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen"
            " fifteen sixteen seventeen eighteen nineteen twenty",
        )
    )
} | {"thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90}
SCALES = {"hundred": 100, "thousand": 10**3, "million": 10**6, "billion": 10**9}
ORDINALS = (
    {"first": 1, "second": 2, "third": 3, "fifth": 5, "eighth": 8, "ninth": 9, "twelfth": 12}
    | {f"{word}th": n for word, n in SMALL_NUMBERS.items() if n in (4, 6, 7, 10, 11) or 12 < n < 20}
    | {f"{word[:-1]}ieth": value for word, value in SMALL_NUMBERS.items() if value >= 20}
    | {"hundredth": 100, "thousandth": 1000}
)
DENOMINATORS = {word: value for word, value in ORDINALS.items() if value > 2} | {
    "half": 2,
    "halve": 2,
    "quarter": 4,
}

SMALL = f"(?:{'|'.join(SMALL_NUMBERS)})\\b"
SCALE = f"(?:{'|'.join(SCALES)})\\b"
ORDINAL = rf"(?:{'|'.join(ORDINALS)}|\d+(?:st|nd|rd|th))\b"
DENOMINATOR = rf"(?:(?:{'|'.join(SMALL_NUMBERS)})-)?(?:{'|'.join(DENOMINATORS)})s?\b"
NUMBER_WORDS = re.compile(
    rf"\b(?<!one to )(?!one (?:to one|variable)|(?:two|three) (?:var|rad|equations|parts))"
    rf"(?:{SMALL}|(?:a|\d+(?:\.\d+)?) {SCALE})"
    rf"(?:[ -](?!\w+-{DENOMINATOR})(?:{SMALL}|{SCALE})"
    # The "and" of "two hundred and five", but not that of "two hundred and three fifths".
    rf"|(?<=dred|sand|lion) and (?!(?:{SMALL}[ -])+{DENOMINATOR}){SMALL})*",
    re.IGNORECASE,
)
OPERAND = (
    r"(?= ?(?:[-\d(|.∞θ]|[a-z]{1,2}\b(?<!of|to|in|is|by)|sqrt|cbrt|root\(|sin|cos|tan|log|abs))"
)
ATOM = r"(-?[\d.]+|[a-z]\b|\([^()]*\))"
AMBIGUOUS_GROUPING = re.compile(
    r"""(?ix)
      # "The square root of x plus 5" may be √x + 5 or √(x + 5).
      \b(?:root|log|logarithm|ln|sine?|cos|cosine|tan|tangent|factorial)\ of\ -?[\w.^ ]{1,12}?
      (?:[-+]|plus|minus)(?![^=]*\bof\b)(?<!of\ -)(?<!of\ minus)(?<!\^-)
      # "2 to the x plus 1" and "1 over x plus 1"
    | \b(?:to\ the|power(?:\ of)?|raised\ to|over|divided\ by)\ \d*\ ?[a-z]\ (?:plus|minus)\ \d
      # "x plus 1 over 2" and "x plus 1 squared"
    | (?<![a-z])[a-z]\ (?:plus|minus)\ [\d.]+\ (?:over|divided\ by|squared|cubed)\b
      # "Negative 3 squared" may be (-3)² or -3².
    | \bnegative\ [\d.]+\ (?:squared|to\ the|raised|\^)
    """
)
PHRASES = [
    (r"(?:open|left) (?:paren\w*|brackets?)", "("),
    (r"(?:close|closed|right) (?:paren\w*|brackets?)", ")"),
    (r"(?:positive |plus )?(?:infinity|inf|oo)", "∞"),
    (r"theta", "θ"),
    (r"per ?cent(?<=[\d)] percent)|(?<=[\d)] )per cent", "%"),
    (r"(?<=[\w)] )squared(?! (?:number|term))", "^2"),
    (r"(?<=[\w)] )cubed", "^3"),
    (r"(?<=[\d)] )factorial", "!"),
    (rf"factorial of {ATOM}", r"\1!"),
    (r"to the (?:negative|minus) (?=\d|[a-z]\b)", "^-"),
    (r"(?:the )?(?:negative|minus) (?=[\d(∞]|[a-z]\b)(?<!is negative )", "-"),
    (
        r"(?:the )?(?:square ?root|sqrt|(?<!cube )(?<!th )root(?= \d+\b(?! ?[a-z=])))"
        rf"(?: of)?{OPERAND}",
        "sqrt ",
    ),
    (rf"(?:the )?cubed? root(?: of)?{OPERAND}", "cbrt "),
    (rf"(?:the )?absolute value of ?{ATOM}(?! ?[-+a-z]\b| ?[-+]| plus| minus)", r"abs(\1)"),
    (rf"(?:the )?natural log(?:arithm)?(?: of)?{OPERAND}", "ln "),
    (r"(?:the )?log(?:arithm)?,? (?:to the |to |with )?base ([\d.]+|e\b),?(?: of)?", r"log_\1 "),
    (rf"(?:the )?log(?:arithm)? (?:of )?{ATOM} (?:to the |to |in |with )?base (\d+)", r"log_\2 \1"),
    (rf"(?:the )?log(?:arithm)? of{OPERAND}", "log "),
    (rf"(?:the )?(?:cosecant|cosec)(?: of)?{OPERAND}", "csc "),
    (rf"(?:the )?(sin|cos|tan|sec|cot|ln)(?:e|ine|gent|ant|angent)?( \^2)? of{OPERAND}", r"\1\2 "),
    (rf"(?:the )?(sin|cos|tan|sec|cot)(?:e|ine|gent|ant|angent)(?= \^2|{OPERAND})", r"\1 "),
    (
        rf"(?:raised )?to (?:the )?power(?: of)?{OPERAND}"
        rf"|raised to(?: the)?(?! a [a-z]{{4}}){OPERAND}",
        "^",
    ),
    (r"(?<=[\w)] )to the (?=-?\d|-? ?[a-z]\b)", "^"),
    (rf"(?:is )?(?:less|smaller) than or equals?(?: to)?{OPERAND}|is at most", "<="),
    (rf"(?:is )?(?:greater|bigger|more) than or equals?(?: to)?{OPERAND}|is at least", ">="),
    (rf"is (?:less|smaller) than{OPERAND}", "<"),
    (rf"(?:is )?(?:greater|bigger) than{OPERAND}|is more than", ">"),
    (rf"(?:is )?equals?(?: to)?{OPERAND}", "="),
    (r"plus or minus", "±"),
    (rf"plus{OPERAND}", "+"),
    (rf"(?:minus|take away){OPERAND}", "-"),
    (rf"(?:times|multiplied by){OPERAND}", "*"),
    (rf"(?<!is )divided by{OPERAND}", "÷"),
    (rf"over{OPERAND}", "/"),
]
PHRASE_PATTERNS = [
    (re.compile(rf"(?<![a-z])(?:{phrase})(?:(?<![a-z])|(?![a-z]))", re.IGNORECASE), replacement)
    for phrase, replacement in PHRASES
]


def replace_dictation(text: str) -> str:
    text = re.sub(r"(?i)\b(?:is|are) (?:greater than or equal to zero)", "are nonnegative", text)
    text = replace_ordinal_operators(text)
    text = replace_fraction_words(NUMBER_WORDS.sub(replace_number_words, text))
    if AMBIGUOUS_GROUPING.search(text):
        raise UnsupportedProblemError("the words do not say where the brackets are")
    for pattern, replacement in PHRASE_PATTERNS:
        text = pattern.sub(replacement, text)
    return text


def parse_ordinal(word: str) -> int:
    return ORDINALS.get(word.lower()) or int(word[:-2])


def replace_ordinal_operators(text: str) -> str:
    text = re.sub(
        rf"(?i)(?:raised )?to the ({ORDINAL})(?: power)?",
        lambda match: f"^{parse_ordinal(match[1])}",
        text,
    )
    return re.sub(
        rf"(?i)(?:the )?\b({ORDINAL}) root of {ATOM}",
        lambda match: f"root({match[2]}, {parse_ordinal(match[1])})",
        text,
    )


def replace_number_words(match: re.Match[str]) -> str:
    """Read a run of number words. Those that form no single number ("two two") stay separate."""
    numbers, total, group, previous = list[Fraction](), Fraction(0), Fraction(0), 1000
    for word in re.findall(r"[\w.]+", match[0].lower().replace(" and ", " ")):
        if word == "hundred":
            group, previous = group * 100, 100
        elif word in SCALES:
            total, group, previous = total + group * SCALES[word], Fraction(0), 1000
        else:
            value = Fraction(1 if word == "a" else SMALL_NUMBERS.get(word, word))
            if previous < 20 or (previous < 100 and value >= 10):
                numbers, total, group = [*numbers, total + group], Fraction(0), Fraction(0)
            group, previous = group + value, min(int(value), 99)
    numbers.append(total + group)
    if any(number.denominator > 1 for number in numbers):
        raise UnsupportedProblemError(f"number words {match[0]!r} are not an integer")
    return " ".join(map(str, numbers))


def replace_fraction_words(text: str) -> str:
    def replace_fraction(match: re.Match[str]) -> str:
        tens, _, unit = match[3].lower().rpartition("-")
        denominator = SMALL_NUMBERS.get(tens, 0) + DENOMINATORS[unit.removesuffix("s")]
        fraction = f"{match[2] if match[2].isdecimal() else 1}/{denominator}"
        return f"{match[1]} {fraction}" if match[1] else f"({fraction})"

    text = re.sub(
        r"(?i)(?:(\d+) |\b)point (\d+(?: \d\b)*)",
        lambda match: f"{match[1] or 0}.{match[2].replace(' ', '')}",
        text,
    )
    fraction = rf"(?i)(?:(\d+) and )?\b(\d+|an?)[ -]({DENOMINATOR})(?! (?:derivative|degree))"
    text = re.sub(fraction, replace_fraction, text)
    return re.sub(r"(?i)\bhalf (?=of\b|an?\b)", "(1/2) ", text)
