"""Verifies the identity tokens of Apple and Google."""

import json
from dataclasses import dataclass
from hashlib import sha256
from typing import Any

import requests
from flask import current_app
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet
from joserfc.jwt import ClaimsOption, JWTClaimsRegistry
from werkzeug.datastructures import ResponseCacheControl
from werkzeug.http import parse_cache_control_header

from lemma.accounts.models import IdentityProvider
from lemma.accounts.schemas import IdentityCredentialSchema
from lemma.database import db
from lemma.errors import ApiError, ErrorCode
from lemma.extensions import get_redis, get_settings

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUER = "https://accounts.google.com"
PROVIDER_TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 60
DEFAULT_KEY_LIFETIME_SECONDS = 3600
MIN_KEY_REFRESH_INTERVAL_SECONDS = 60


@dataclass(frozen=True)
class Identity:
    provider: IdentityProvider
    subject: str
    # None unless the provider has verified the address.
    email: str | None


def verify_identity(credential: IdentityCredentialSchema) -> Identity:
    """Check the token's signature, issuer, audience and expiry, and Apple's nonce."""
    keys_url, claims_registry = _get_verification_rules(credential)
    # Fetching the keys must not hold a database connection.
    db.session.commit()
    try:
        claims = _decode_token(credential.identity_token, keys_url)
        claims_registry.validate(claims)
    except (JoseError, TypeError, ValueError) as error:  # A malformed header raises any of these.
        message = f"identityToken is invalid: {error}"
        raise ApiError(401, ErrorCode.INVALID_IDENTITY_TOKEN, message) from None
    # Apple sends this claim as a boolean or as a string.
    is_email_verified = claims.get("email_verified") in (True, "true")
    email = claims.get("email", "").lower() if is_email_verified else ""
    return Identity(credential.provider, claims["sub"], email or None)


def _get_verification_rules(credential: IdentityCredentialSchema) -> tuple[str, JWTClaimsRegistry]:
    settings = get_settings()
    rules: dict[str, ClaimsOption] = {"sub": {"essential": True}, "exp": {"essential": True}}
    if credential.provider is IdentityProvider.APPLE:
        client_id, keys_url = settings.apple_client_id, f"{settings.apple_auth_url}/keys"
        rules["iss"] = {"essential": True, "value": APPLE_ISSUER}
        rules["nonce"] = {"essential": True, "value": sha256(credential.nonce.encode()).hexdigest()}
    else:
        client_id, keys_url = settings.google_client_id, settings.google_keys_url
        rules["iss"] = {"essential": True, "values": [GOOGLE_ISSUER, "accounts.google.com"]}
    if not client_id:
        message = f"{credential.provider.upper()}_CLIENT_ID is not set on the server"
        raise ApiError(503, ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE, message)
    rules["aud"] = {"essential": True, "value": client_id}
    return keys_url, JWTClaimsRegistry(now=None, leeway=CLOCK_SKEW_SECONDS, **rules)


def _decode_token(token: str, keys_url: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, _get_keys(keys_url), algorithms=["RS256"]).claims
    except InvalidKeyIdError:
        # The provider may have rotated its keys. Forged tokens must not cause a fetch each.
        lock_key = f"identity-keys-refresh:{keys_url}"
        if not get_redis().set(lock_key, "", nx=True, ex=MIN_KEY_REFRESH_INTERVAL_SECONDS):
            raise
        return jwt.decode(token, _fetch_keys(keys_url), algorithms=["RS256"]).claims


def _get_keys(keys_url: str) -> KeySet:
    cached = get_redis().get(_format_cache_key(keys_url))
    return KeySet.import_key_set(json.loads(str(cached))) if cached else _fetch_keys(keys_url)


def _fetch_keys(keys_url: str) -> KeySet:
    try:
        response = requests.get(keys_url, timeout=PROVIDER_TIMEOUT_SECONDS)
        response.raise_for_status()
        keys = KeySet.import_key_set(response.json())
    except requests.RequestException as error:
        current_app.logger.error("GET %s failed: %s", keys_url, error)
        message = "the provider's signing keys could not be fetched"
        raise ApiError(503, ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE, message) from None
    header = response.headers.get("Cache-Control")
    lifetime = parse_cache_control_header(header, cls=ResponseCacheControl).max_age
    get_redis().set(
        _format_cache_key(keys_url), response.text, ex=lifetime or DEFAULT_KEY_LIFETIME_SECONDS
    )
    return keys


def _format_cache_key(keys_url: str) -> str:
    return f"identity-keys:{keys_url}"
