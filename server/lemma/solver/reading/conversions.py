"""Reads unit conversions, whose units would otherwise parse as products of variables."""

import re

from lemma.solver.reading.clauses import COURTESY
from lemma.solver.reading.request import Request, Task
from lemma.solver.reading.unit_names import find_unit
from lemma.solver.syntax.parser import parse_formula

NUMBER = r"\d* ?pi\b ?(?:/\d+)?|\d+ \d+/\d+|\(\d+/\d+\)|\d*\.?\d+(?:/\d+|e-?\d+)?"
AMOUNT = rf"(?P<amount>-?(?:{NUMBER})|an?(?= ))"
SOURCE = rf"{AMOUNT} ?(?:of )?(?:an? )?(?P<source>[^\d\s].{{0,40}}?)"
TARGET = r"(?P<target>[^\d\s].{0,40}?)"
PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"(?:(?:convert|change|express|write|what is|what'?s|how much is|how \w+ is):? )?{SOURCE}"
        rf" (?:in|to|into|as|→|= ?\??|(?:is|equals) how many) {TARGET}",
        rf"how many {TARGET} (?:are there in|are in|is in|in|is|are|make|equals?) {SOURCE}",
    )
]


def read_conversion(text: str) -> Request | None:
    text = re.sub(r"[,.?!]+(?= |$)", "", text) + " "
    text = re.sub(COURTESY.pattern, "", text, flags=re.IGNORECASE).strip()
    for pattern in PATTERNS:
        if match := pattern.fullmatch(text):
            source, target = find_unit(match["source"]), find_unit(match["target"])
            if source and target:
                amount = "1" if match["amount"].lower() in ("a", "an") else match["amount"]
                return Request(Task.CONVERT_UNITS, (parse_formula(amount),), units=(source, target))
    return None
