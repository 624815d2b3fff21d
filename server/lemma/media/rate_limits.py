"""Per-user rate limits on the requests that decode files or call a model."""

from lemma.accounts.models import User
from lemma.extensions import limiter


def enforce_rate_limit(user: User, scope: str, limit: str) -> None:
    """Count one request of `user` in `scope`, and answer 429 if that exceeds `limit`."""
    with limiter.limit(limit, key_func=lambda: str(user.id), scope=scope):
        pass
