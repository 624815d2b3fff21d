"""The units that the solver converts, mapped to pint's names.

pint would also accept names that students do not mean (a "ton" or a "calorie" has several sizes,
and "a" is a year), so the vocabulary is explicit.
"""

import re

PREFIXES = {"": "", "kilo": "k", "centi": "c", "milli": "m", "micro": "μ", "nano": "n", "deci": "d"}
METRIC_SYMBOLS = {"meter": "m", "gram": "g", "liter": "l", "second": "s"}
SYMBOLS = {
    prefix_symbol + symbol: prefix + name
    for prefix, prefix_symbol in PREFIXES.items()
    for name, symbol in METRIC_SYMBOLS.items()
} | {
    "um": "micrometer",
    "ug": "microgram",
    "us": "microsecond",
    "dL": "deciliter",
    "cL": "centiliter",
    "μL": "microliter",
    "L": "liter",
    "mL": "milliliter",
    "t": "tonne",
    "h": "hour",
    "J": "joule",
    "kJ": "kilojoule",
    "W": "watt",
    "kW": "kilowatt",
    "Pa": "pascal",
    "kPa": "kilopascal",
    "K": "kelvin",
}
SYNONYMS = {
    "inch": ["in", "inches"],
    "foot": ["ft", "feet"],
    "yard": ["yd"],
    "mile": ["mi"],
    "pound": ["lb"],
    "ounce": ["oz"],
    "stone": [],
    "tonne": ["metric ton"],
    "kilogram": ["kg", "kilo"],
    "kilometer": ["km"],
    "centimeter": ["cm"],
    "gallon": ["gal"],
    "quart": ["qt"],
    "pint": [],
    "cup": [],
    "tablespoon": ["tbsp"],
    "teaspoon": ["tsp"],
    "fluid_ounce": ["fluid ounce", "fl oz"],
    "hectare": ["ha"],
    "acre": [],
    "second": ["sec"],
    "minute": ["min"],
    "hour": ["hr"],
    "day": [],
    "week": [],
    "month": [],
    "year": ["yr"],
    "decennium": ["decade"],
    "century": ["centuries"],
    "millennium": ["millennia"],
    "mile/hour": ["mph"],
    "kilometer/hour": ["kph", "kmh", "kmph"],
    "knot": [],
    "joule": [],
    "kilojoule": [],
    "watt": [],
    "kilowatt": [],
    "bar": [],
    "pascal": [],
    "degree": ["deg", "°"],
    "radian": ["rad"],
    "degC": ["celsius", "centigrade", "c"],
    "degF": ["fahrenheit", "f"],
    "kelvin": [],
}
NAMES = {prefix + name: prefix + name for prefix in PREFIXES for name in METRIC_SYMBOLS} | {
    synonym: name for name, synonyms in SYNONYMS.items() for synonym in (name, *synonyms)
}
POWERS = {
    r"(?:square|sq) (.+)|(.+?) ?\^[({]?2[)}]?|([ckm]?m)2": 2,
    r"(?:cubic|cu) (.+)|(.+?) ?\^[({]?3[)}]?|([ckm]?m)3": 3,
}


def find_unit(text: str) -> str | None:
    """Return pint's expression for the unit that `text` names, such as "kilometer/hour"."""
    parts = [find_power_unit(part.strip()) for part in re.split(r"/| per | an ", text, maxsplit=1)]
    return None if None in parts else "/".join(filter(None, parts))


def find_power_unit(text: str) -> str | None:
    for pattern, power in POWERS.items():
        if match := re.fullmatch(pattern, text):
            unit = find_simple_unit(next(filter(None, match.groups())))
            return f"{unit}**{power}" if unit and "/" not in unit else None
    return find_simple_unit(text)


def find_simple_unit(text: str) -> str | None:
    name = re.sub(r"^(?:° ?|degrees? |deg |us )(?=.)", "", text.lower())
    name = name.replace("metre", "meter").replace("litre", "liter").replace("gramme", "gram")
    return (
        SYMBOLS.get(text.replace(" ", "")) or NAMES.get(name) or NAMES.get(name.removesuffix("s"))
    )
