"""Rate limits whose key is known only inside a request, such as a user or an email."""

from limits import parse_many

from lemma.errors import ApiError, ErrorCode
from lemma.extensions import limiter


def enforce_rate_limit(rate_limit: str, key: str) -> None:
    """Count one request under `key`, and answer 429 if that exceeds `rate_limit`."""
    for limit in parse_many(rate_limit):
        if not limiter.limiter.hit(limit, key):
            raise ApiError(429, ErrorCode.RATE_LIMITED, f"request rate exceeds {limit}")
