"""Obtains a user's Apple refresh token at sign-in, and revokes it when the account is deleted."""

from datetime import timedelta
from typing import TYPE_CHECKING
from uuid import UUID

from celery import shared_task
from joserfc import jwt
from joserfc.jwk import ECKey
from requests import RequestException
from sqlalchemy import update

from lemma.accounts.identity import APPLE_ISSUER, PROVIDER_TIMEOUT_SECONDS
from lemma.accounts.models import User
from lemma.database import db, get_current_time
from lemma.extensions import get_settings

if TYPE_CHECKING:
    from authlib.integrations.requests_client import OAuth2Session

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


# An authorization code expires after 5 minutes, so later retries would be useless.
@shared_task(autoretry_for=(RequestException,), retry_backoff=5, max_retries=5)
def exchange_apple_code(user_id: str, authorization_code: str) -> None:
    with _create_client() as client:
        tokens = client.fetch_token(
            f"{get_settings().apple_auth_url}/token",
            grant_type="authorization_code",
            code=authorization_code,
        )
    is_stored = db.session.scalar(
        update(User)
        .filter_by(id=UUID(user_id))
        .values(apple_refresh_token=tokens["refresh_token"])
        .returning(User.id)
    )
    db.session.commit()
    if not is_stored:
        # The account was deleted while this task waited.
        revoke_apple_token.delay(tokens["refresh_token"])


@shared_task(autoretry_for=(RequestException,), retry_backoff=30, max_retries=10)
def revoke_apple_token(refresh_token: str) -> None:
    url = f"{get_settings().apple_auth_url}/revoke"
    with _create_client() as client:
        client.revoke_token(url, refresh_token, token_type_hint="refresh_token").raise_for_status()


def _create_client() -> "OAuth2Session":
    # Imported on first use, so that only the maintenance worker holds it in memory.
    from authlib.integrations.requests_client import OAuth2Session

    return OAuth2Session(
        get_settings().apple_client_id,
        _create_client_secret(),
        token_endpoint_auth_method="client_secret_post",
        revocation_endpoint_auth_method="client_secret_post",
        default_timeout=PROVIDER_TIMEOUT_SECONDS,
    )


def _create_client_secret() -> str:
    settings = get_settings()
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        raise RuntimeError("APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY must all be set")
    now = get_current_time()
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = ECKey.import_key(settings.apple_private_key.get_secret_value())
    return jwt.encode({"alg": "ES256", "kid": settings.apple_key_id}, claims, key)
