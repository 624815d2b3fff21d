"""Rewrites Unicode signs, LaTeX and number punctuation as keyboard notation."""

import re
import unicodedata

from lemma.solver.errors import UnsupportedProblemError

SIGNS = str.maketrans(
    dict.fromkeys("−–—‐‑‒➖", "-")
    | dict.fromkeys("×·⋅∙•∗✕✖", "*")
    | dict.fromkeys("⁄∕", "/")
    | dict.fromkeys("≤⩽≦", "<=")
    | dict.fromkeys("≥⩾≧", ">=")
    | dict.fromkeys("’‘′", "'")
    | dict.fromkeys('\u200b\u200e\u200f\ufe0f\ufeff\r“”"`$€£', "")
    | dict.fromkeys("\t\u2061\u2062", " ")
    | {"≠": "!=", "≈": "~", "➕": "+", "➗": "÷", "∣": "|", "⇒": "\n", "⟹": "\n", "⇔": "\n"}
    | {"√": " sqrt ", "∛": " cbrt ", "∜": " qdrt ", "π": " pi ", "ϑ": "θ", "。": ".", "∶": ":"}
)
LATEX_COMMANDS = (
    dict.fromkeys(["left", "right", "big", "Big", "bigl", "bigr", "displaystyle", "limits"], "")
    | dict.fromkeys(["quad", "qquad"], " ")
    | dict.fromkeys(["cdot", "times", "ast"], "*")
    | dict.fromkeys(["le", "leq", "leqslant"], "<=")
    | dict.fromkeys(["ge", "geq", "geqslant"], ">=")
    | dict.fromkeys(["vert", "lvert", "rvert", "mid"], "|")
    | dict.fromkeys(["emptyset", "varnothing"], "∅")
    | dict.fromkeys(["Rightarrow", "implies", "iff", "Leftrightarrow"], "\n")
    | {"ne": "!=", "neq": "!=", "lt": "<", "gt": ">", "div": "÷", "approx": "~", "pm": "±"}
    | {"to": "→", "rightarrow": "→", "infty": "∞", "int": "∫", "theta": "θ", "degree": "°"}
    | {"in": "∈", "cup": "∪", "lor": " or ", "vee": " or ", "land": " and ", "wedge": " and "}
    | {name: f" {name}" for name in ("sin", "cos", "tan", "sec", "csc", "cot", "ln", "log", "exp")}
    | {name: f" {name}" for name in ("arcsin", "arccos", "arctan", "sinh", "cosh", "tanh")}
    | {"lim": " lim", "gcd": " gcd", "pi": " pi ", "mu": "μ"}
)
LATEX_STRUCTURE = re.compile(
    r"\\([dtc]?frac|sqrt|text(?:bf|rm|it)?|math(?:rm|bf|it|bb)|operatorname|boxed|mbox)(?![a-z])"
)


def normalize_text(text: str) -> str:
    text = replace_latex(replace_unicode(text))
    text = re.sub(r"(?<=[\w)\]]) ?\*\* ?(?=[\w(-])", "^", text)
    text = text.replace("->", "→").replace("=<", "<=").replace("==", "=").replace("+/-", "±")
    text = re.sub(r"(^|= ?)\+-", r"\1±", text)
    text = re.sub(r"([<>]) =", r"\1=", text)
    return re.sub(r" +", " ", text).strip()


def replace_unicode(text: str) -> str:
    """Handle the characters whose meaning NFKC would lose, then apply NFKC."""
    text = re.sub("[⁰¹²³⁴-⁹⁺⁻⁽⁾ⁿˣ]+", r"^(\g<0>)", text.replace("º", "°").replace("˚", "°"))
    text = re.sub("[₀-₉]+", r"_(\g<0>)", text)
    text = re.sub(r"(?<=\d) ?([¼-¾⅐-⅞])|([¼-¾⅐-⅞])", replace_vulgar_fraction, text)
    text = unicodedata.normalize("NFKC", text).translate(SIGNS)
    return re.sub(r"\d", lambda match: str(int(match[0])), text)


def replace_vulgar_fraction(match: re.Match[str]) -> str:
    return f" {match[1]}" if match[1] else f"({match[2]})"


def replace_latex(text: str) -> str:
    text = re.sub(r"\\(?:begin|end)\{[a-z]+\*?\}(?:\{[lcr]+\})?|\\(?:left|right)\.", " ", text)
    text = re.sub(r"\\\\(?![a-z]{2})", "\n", text)
    text = re.sub(r"\^\{?\\circ\}?", "°", text).replace("{,}", ",")
    text = re.sub(r"\\[()\[\],;:! ]|&(?! ?[a-z\d])|(?<![^\n ])&(?= ?\S*=)", " ", text)
    text = re.sub(r"\\([%{}|])", r"\1", text)
    text = re.sub(r"\\(?:mathrm|text|operatorname)\{([dei])\}", r"\1", text)
    while match := LATEX_STRUCTURE.search(text):
        text = replace_latex_structure(text[: match.start()], match[1], text[match.end() :])
    return re.sub(r"\\([A-Za-z]*)", replace_latex_command, text)


def replace_latex_command(match: re.Match[str]) -> str:
    if match[1] and match[1] not in LATEX_COMMANDS:
        raise UnsupportedProblemError(f"LaTeX command {match[0]} is not supported")
    return LATEX_COMMANDS.get(match[1], " ")


def replace_latex_structure(before: str, command: str, after: str) -> str:
    if command == "sqrt":
        index = re.match(r"\[(\d+)\]", after)
        radicand, after = split_argument(after[index.end() :] if index else after)
        root = f"root({radicand}, {index[1]})" if index else f"sqrt({radicand})"
        return f"{before} {root}{after}"
    first, after = split_argument(after)
    if not command.endswith("frac"):
        return f"{before} {first}{after if command == 'operatorname' else ' ' + after}"
    second, after = split_argument(after)
    if re.fullmatch(r"d(\^\{?\d\}?)? ?[a-z]?", first) and second.startswith("d"):
        return f"{before} {first}/{second} {after}"
    is_proper = first.isdecimal() and second.isdecimal() and int(first) < int(second)
    if is_proper and re.search(r"(?<![\d.^_])\d+ ?$", before):
        return f"{before} {first}/{second} {after}"
    return f"{before}(({first})/({second})){after}"


def split_argument(text: str) -> tuple[str, str]:
    """Split `text` after its first LaTeX argument: a braced group, a command or a character."""
    text = text.lstrip()
    if text.startswith(("{", "(")):
        end = find_closing_bracket(text)
        return text[1:end], text[end + 1 :]
    if token := re.match(r"\\[a-z]+|\w", text):
        return token[0], text[token.end() :]
    raise UnsupportedProblemError("a LaTeX command has no argument")


def find_closing_bracket(text: str) -> int:
    """Return the index of the bracket that closes the one at the start of `text`."""
    depth = 0
    for index, character in enumerate(text):
        depth += (character in "([{") - (character in ")]}")
        if depth == 0:
            return index
    raise UnsupportedProblemError(f"text {text!r} has an unclosed bracket")


def expand_plus_minus(text: str) -> list[str]:
    return [text.replace("±", "+"), text.replace("±", "-")] if "±" in text else [text]


def normalize_numbers(text: str) -> str:
    """Remove thousands separators and turn decimal commas into points. 1,234 is 1234."""
    text = re.sub(r"(root\(\d+,|=[^=,\n]*\d,(?=\d[^=,\n]*[a-z][^=,\n]*=))", split_list, text)
    text = re.sub(
        r"(?<![\d.,])[1-9]\d{0,2}(?:(?:\.\d{3})+,\d+|(?:\.\d{3}){2,})(?![\d.,]?\d)",
        lambda match: match[0].replace(".", "").replace(",", "."),
        text,
    )
    text = re.sub(
        r"(?<![\d.,^_])[1-9]\d{0,2}(?:(?:[,']\d{3})+(?!,?\d)|(?: \d{3})+(?![\d/]))",
        lambda match: re.sub("[,' ]", "", match[0]),
        text,
    )
    return re.sub(r"(?<![\d.,])(\d+),(\d+)(?![.,]?\d)", r"\1.\2", text)


def split_list(match: re.Match[str]) -> str:
    """Add a space after a comma that separates two equations or arguments."""
    following_equation = match.string[match.end() :].split("=")[0]
    return match[0] if re.search(r"[;\n]| and ", following_equation) else f"{match[0]} "
