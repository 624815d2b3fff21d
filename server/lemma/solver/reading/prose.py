"""Removes the labels, capitals and punctuation that surround typed math."""

import re

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.segmentation import FUNCTION

LINE_LABEL = re.compile(
    r"(?im)^ *(?:step |line )?\(?(?:\d{1,2}|[a-h]|i{1,3})(?:\)|[.:](?= )) +(?![*/^=÷]|[-+] )"
)
EXERCISE_LABEL = re.compile(
    r"""(?ix)^(?:
      (?:q|question|problem|exercise|task|\#)\.?\ ?\#?\d+(?:\.\d+)?[a-z]?[.:)]?  # Q3:
    | (?:\d{1,3}[a-z]?|[a-h])(?:\.?\)|\.)                                   # 12.  b)
    | \((?:\d{1,3}[a-z]?|[a-h])\)(?!\ +\()                                  # (4), but not (4) (5)
    | [-*](?=\ [a-z]{4})                                                    # a bullet
    )\ +(?![*/^=÷]|[-+]\ |x\ \d)"""
)
PROSE_REPLACEMENTS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        (r"[\U0001f300-\U0001faff☺]| :\)$|^\*\*|\*\*$|(?<=[a-z]{4}:)\*\*", " "),
        (r"[\[(]\d{1,2} (?:marks?|points?|pts)[\])]", " "),
        (r"\b(?:sovle|slove|solv)\b", "solve"),
        (r"\b(?:simplfy|simpify|simplfiy|simplifiy|simplefy)\b", "simplify"),
        (r"\b(?:wat|wht|wut)('?s)?\b", r"what\1"),
        (r"\b(?:next|another|this) one(?=[:,])", " "),
        (r"\bderiv[aei]t[aei]ve", "derivative"),
        (r"\bintergra", "integra"),
        (r"\b(to (?:\d+ ?|[a-z]+ ))d\.?ps?\b", r"\1 decimal places"),
        (r"\bw\.r\.t\.?", "wrt"),
        (r" & ", " and "),
        (r"\bl'h[oô]pital", "lhopital"),
        (r"\b(can|could) u\b", r"\1 you"),
        (r"\bwhat ?% ?", "what percent "),
        (r"\b(one|step)-(to|by)-(one|step)\b", r"\1 \2 \3"),
        (r"\b(square|zero|cross|fourth|anti|[a-z](?=-values))-(?=[a-z]{4})", r"\1 "),
        (rf"\((?!{FUNCTION})([a-z]{{4,}} [a-z .,]+|lc[dm]|gc[df])\)", r" \1 "),
        (r"\b(gc[df]|hcf|lcm) ?\(([^()]*)\)", r"\1 of \2"),
    )
]
BLANK = r"(?:\?+|_{2,}|□)"
BLANK_RESULT = re.compile(rf"= ?(?:{BLANK}|what\??)? ?\.?$")
BLANK_OPERAND = re.compile(rf"(?:^|(?<=[-+*/÷] )|(?<=[-+*/÷])){BLANK}(?= ?[-+*/÷=])")
VARIABLE_QUERY = re.compile(r"(?:[,;.\n] ?| (?=. ?=))([a-z]) ?(?:= ?)?\?+$")
FUNCTION_QUERY = re.compile(r"[,;.\n] ?([fgh]'*\([-\w.]+\)) ?= ?\?$")
RATIO = r"([\d.]+[a-z]?|[a-z]) ?: ?([\d.]+[a-z]?|[a-z])"
PROPORTION = re.compile(rf"(?<![^ ])(?<![-+*/] ){RATIO} ?= ?{RATIO}(?=[.?]?$)")
# A colon divides where it cannot be a time or a ratio: between spaces, or inside a calculation.
DIVIDING_COLON = re.compile(
    r"(?<=[\d)]) : (?=[-\d(])|(?<=\d):(?![0-5]\d\b)(?=\d.*(?:[-+*=]| equals))"
)


def normalize_prose(text: str) -> str:
    if text.isupper() and re.search(r"[A-Z]{4}", text):
        text = text.lower()
    if len(LINE_LABEL.findall(text)) < 2:
        text = EXERCISE_LABEL.sub("", text)
    for pattern, replacement in PROSE_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    if re.search(r"(?i)gc[df]|hcf|lcm|common [dfm]", text):
        # In "lcm of 100,250" the comma separates two numbers; in "lcm of 1,250 and 4" it does not.
        has_separator = re.search(r"\d, | and ", text)
        text = re.sub(r"(?<=\d),(?=\d\d?\b)" if has_separator else r"(?<=\d)[, ](?=\d)", ", ", text)
    return text.strip()


def normalize_worksheet_notation(text: str) -> str:
    """Rewrite "17 + 25 = ?", "_ + 5 = 12", "x = ?" and the numbered equations of a system."""
    text, label_count = LINE_LABEL.subn("", text)
    if label_count > text.count("="):
        raise UnsupportedProblemError("the numbered lines are separate problems")
    if "=" in text and "x" not in text and len(BLANK_OPERAND.findall(text)) == 1:
        text = BLANK_OPERAND.sub("x", text)
    text = VARIABLE_QUERY.sub(r"; find \1", text) if "=" in text[:-4] else text
    text = FUNCTION_QUERY.sub(r"; find \1", text)
    text = re.sub(r"^= ?|(?<=') ?= ?\?$", "", text)
    text = PROPORTION.sub(r"(\1)/(\2) = (\3)/(\4)", text)
    if text.count("=") == 1 or re.search(r"= ?\?", text):
        text = BLANK_RESULT.sub(" equals", text)
    if "=" in text and re.search(r"(?<![a-z])[a-z](?![a-z])", text):
        text = text.rstrip("!")
    if (ratio := re.fullmatch(r"(\d+):([1-9])", text)) and int(ratio[1]) % int(ratio[2]) == 0:
        text = text.replace(":", "÷")
    text = re.sub(r"(?i)(?<=\d) ?(?:degrees?|deg)\b", "°", DIVIDING_COLON.sub("÷", text))
    return re.sub(r"(?m)^\{([^{}]*=[^{}]*)\}?$", r"\1", text)
