"""Field types that the settings of several domains share."""

from typing import Annotated

from limits import parse_many
from pydantic import AfterValidator, Field


def _validate_rate_limit(rate_limit: str) -> str:
    """Flask-Limiter would log a malformed limit and then apply none."""
    try:
        parse_many(rate_limit)
    except ValueError:
        raise ValueError("expected a limit such as '20 per minute; 500 per day'") from None
    return rate_limit


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
HttpAddress = Annotated[str, Field(pattern=r"^https?://\S+$")]
