"""Removes the clauses that surround an instruction: courtesy, method, format and checking.

Patterns match a `Sentence.template`, in which every word is followed by one space. A clause is
listed only if the solver honours it or it cannot change the answer. Any other word stays in the
template, matches no instruction, and so makes the solver abstain.
"""

import re

from lemma.solver.reading.request import Option


def match_any(words: str) -> str:
    """Return a pattern for one of the space-separated `words`, which may be patterns."""
    return f"(?:(?:{'|'.join(words.split())}) )"


DETERMINERS = match_any(
    "the an? each this these following below (?<!as.)indicated my your given(?!.that)"
)
METHOD_NOUN = match_any(
    "property properties pattern methods? rules? formula theorem principle identity strategy"
    " techniques? factoring factori[sz]ation factori[sz]ing grouping substitution elimination"
    " addition subtraction multiplication division square fractions decimals terms denominators?"
    " lcd gcf foil triangle logarithms? logs exponents bases? definition derivative operations"
    " conjugates error hand parts form zero pemdas bodmas bidmas algebra equality"
)
METHOD_MODIFIER = match_any(
    "of and or for to any either various several general algebraic quadratic root roots zero"
    " product products quotient power powers chain binomial squares cubes perfect trinomials?"
    " difference differences sums? complex distributive commutative associative completing"
    " clearing combining collecting applying rationali[sz]ing pulling out like common same one"
    " pascals gaussian vertical ac trial order long synthetic exponent exponential logarithmic"
    " equation converting rewriting writing it as side with mixed numbers improper lhopitals"
    " cross natural integration partial prime choice using identifying"
)
METHOD_CLAUSE = re.compile(
    rf"\b(?:by |using |use |via |through |with )(?:{METHOD_MODIFIER}|{METHOD_NOUN})*"
    rf"(?:{METHOD_NOUN}|choice )(?:to (?=solve|calc|find|eval|simp|exp|fact|mul|div)"
    r"|(?:where|if|as) (?:necessary|needed) |on (?=R))?"
)
USE_TO_CLAUSE = re.compile(
    rf"\buse (?:{METHOD_MODIFIER}|{METHOD_NOUN})+?to (?=solve|calc|find|eval|simp|exp|fact|mul|div)"
)
METHOD_OPTIONS = {
    r"factor|zero product": Option.FACTORING,
    r"completing": Option.COMPLETING_SQUARE,
    r"quadratic formula": Option.QUADRATIC_FORMULA,
    r"square root": Option.SQUARE_ROOT,
    r"substitution": Option.SUBSTITUTION,
    r"elimination|addition": Option.ELIMINATION,
    r"definition": Option.DEFINITION,
    r"distributive": Option.SIMPLEST_FORM,
    r"(?:long|synthetic) division": Option.DIVISION,
}

ANSWER = (
    rf"(?:any |all |final |exact )*{match_any('answers? results? solutions? product quotient it')}"
)
WRITE = match_any("write writing express expressing give giving leave put state show")
FORMAT_PREFIX = (
    rf"(?:(?:and )?(?:then )?(?:{WRITE}{ANSWER}?|{ANSWER}))?(?:in |as |using |with |to |into )"
)
CLAUSES: list[tuple[str, Option | None]] = [
    (
        r"by converting (?:mixed numbers )?to improper fractions |after factoring denominators ",
        None,
    ),
    (r"use substitute variable and find all real solutions ", Option.REAL),
    (r"do not convert any improper fractions to mixed numbers ", None),
    (rf"{FORMAT_PREFIX}decimals? (?:form |number |notation )?(?!place|coeff)", Option.DECIMAL),
    (rf"{FORMAT_PREFIX}(?:simplified |improper )?fractions? (?:form )?(?!coeff)", Option.FRACTION),
    (rf"{FORMAT_PREFIX}mixed (?:number|fraction)s? ", Option.MIXED_NUMBER),
    (rf"{FORMAT_PREFIX}percent(?:age)? (?!of)", Option.PERCENT),
    (rf"{FORMAT_PREFIX}scientific notation ", Option.SCIENTIFIC),
    (rf"{FORMAT_PREFIX}interval notation ", Option.INTERVAL),
    (rf"{FORMAT_PREFIX}(?:simplified )?complex number ", Option.COMPLEX),
    (
        rf"{FORMAT_PREFIX}(?:(?:its )?(?:simplest|simplified|exact|lowest) (?:radical )?"
        r"(?:form|terms) |positive exponents (?:only )?)",
        Option.SIMPLEST_FORM,
    ),
    (rf"{FORMAT_PREFIX}(?:set notation|inequality signs) ", None),
    (rf"(?:and )?{WRITE}{ANSWER}in standard form ", Option.COMPLEX),
    (r"(?:and )?(?:give|write) exact (?:value|answer)s? ", None),
    (r"(?:over|in) (?:set of )?complex (?:numbers|plane|number system) ", Option.COMPLEX),
    (r"(?:over|in|for) (?:set of )?(?:real numbers|reals) ", Option.REAL),
    (r"if solutions are not real state no real solutions? ", Option.REAL),
    (r"(?<=R\d )(?:where|for) (?:V\d+ is real|real V\d+) ", Option.REAL),
    (
        r"assum(?:e|ing) (?:that )?(?:all )?variables (?:are|represent) (?:positive|nonnegative) "
        r"(?:real )?(?:numbers )?",
        Option.POSITIVE,
    ),
    (r"using absolute values? (?:signs )?(?:as|when|if) (?:needed|necessary) ", None),
    (r"if (?:trinomial|polynomial) cannot be factored answer prime ", None),
    (r"(?:if there is no solution write no solution|indicate if no solution exists) ", None),
    (r"(?:and )?state (?:all |any )?(?:V\d+ values that are )?excluded (?:values )?", None),
    (r"from solution set ", None),
    (r"for (?:math )?homework $", None),
    (
        r"(?:and )?(?:then )?(?:be sure to )?(?<!^)check (?:all |for )?(?:extraneous )?"
        r"(?:solutions?|answers?|results?|by multiplying|by adding) "
        r"(?:to eliminate extraneous solutions )?",
        None,
    ),
    (r"(?<=\d )and check (?:it )?$|(?<=solve )and check ", None),
    (r"without (?:using |aid of )?calculator |(?:if|where|when) (?:possible|necessary) ", None),
    (r"as (?:much|far) as possible |as indicated ", None),
    (match_any("algebraically exactly completely simultaneously fully analytically"), None),
    (
        r"(?:and )?(?:(?:show|showing|explain|explaining|with|give|include) (?:me )?(?:all )?"
        r"(?:steps?|work|working|workings|solution steps) (?:in words )?|step by step |in steps )",
        None,
    ),
    (r"(?<=\d )and explain (?:it |how )?$", None),
]
COURTESY = re.compile(
    r"^(?:(?:hi|hey|hello|hiya|yo|ok|okay|so|um|uh|now|next|also|and|lemma|there|quick question"
    r"|good (?:morning|afternoon|evening)"
    r"|question|problem|exercise|homework|math|how about|what about|lets|just|quickly"
    r"|(?:can|could|would|will) (?:you|someone|anyone|V\d+(?= [a-z]))"
    r"|how (?:(?:do|can|would|should) (?:i|you|we)|to)"
    r"|(?:i )?(?:need|want|would like|have) (?:you )?to|id like (?:you )?to|(?:im|i am) stuck on"
    r"|(?:i )?(?:need )?(?:some )?help(?: me)?(?: out)?(?: with| to| on)?(?: homework)?"
    r"|(?:i )?(?:dont|do not|cant|cannot) (?:get|know|understand|figure out)|i forgot"
    r"|explain(?: to me)?(?= how)|(?:i )?(?:am |im )?trying to|sorry"
    r"|do you know|(?:tell|show|give|teach) me|walk me through|(?:in|for) exercises?) )+"
    r"|\b(?:please|pls|plz|kindly|thanks|thank you(?: very much| so much)?"
    r"|cheers|thx|ty|for me|in advance|real quick) "
)
CLAUSE_PATTERNS = [(re.compile(rf"\b(?:{pattern})"), option) for pattern, option in CLAUSES]


def remove_clauses(template: str) -> tuple[str, set[Option]]:
    """Return the core instruction of `template`, and the options that its clauses name."""
    options = set[Option]()
    template = re.sub(r"(?<=\d )given (?=R)", "if ", template)
    template = re.sub(rf"\b{DETERMINERS}", "", template)
    template = COURTESY.sub("", COURTESY.sub("", template))
    template = re.sub(r"(?<=trinomial )of form E\d+ |(?<=trinomials )of form E\d+ ", "", template)
    for pattern, option in CLAUSE_PATTERNS:
        template, match_count = pattern.subn("", template)
        if match_count and option:
            options.add(option)
    for pattern in (USE_TO_CLAUSE, METHOD_CLAUSE):
        methods = "".join(pattern.findall(template))
        options |= {option for name, option in METHOD_OPTIONS.items() if re.search(name, methods)}
        template = pattern.sub("", template)
    return template, options
