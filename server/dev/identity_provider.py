"""The stand-in for Apple and Google. It signs tokens with a key that is generated at start."""

import secrets
from datetime import timedelta
from hashlib import sha256
from typing import Any

from apiflask import APIBlueprint
from flask import request
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from dev.settings import FAKE_CLIENT_ID
from lemma.accounts.identity import APPLE_ISSUER, GOOGLE_ISSUER
from lemma.accounts.models import IdentityProvider
from lemma.database import get_current_time
from lemma.schemas import Schema

ISSUERS = {IdentityProvider.APPLE: APPLE_ISSUER, IdentityProvider.GOOGLE: GOOGLE_ISSUER}

blueprint = APIBlueprint("dev_identity", __name__, url_prefix="/dev", enable_openapi=False)
signing_key = RSAKey.generate_key(2048, auto_kid=True)


class TokenRequestSchema(Schema):
    provider: IdentityProvider
    email: str
    # The raw nonce. The token holds its digest, as with the phone's Apple library.
    nonce: str | None = None


def create_claims(provider: IdentityProvider, email: str, nonce: str | None) -> dict[str, Any]:
    claims = {
        "iss": ISSUERS[provider],
        "aud": FAKE_CLIENT_ID,
        "sub": sha256(email.encode()).hexdigest()[:21],
        "exp": get_current_time() + timedelta(minutes=10),
        "email": email,
        "email_verified": "true" if provider is IdentityProvider.APPLE else True,
    }
    return claims | ({"nonce": sha256(nonce.encode()).hexdigest()} if nonce else {})


def sign_token(claims: dict[str, Any], key: RSAKey) -> str:
    return jwt.encode({"alg": "RS256", "kid": key.kid}, claims, key)


@blueprint.post("/identity-tokens")
@blueprint.input(TokenRequestSchema)
def issue_tokens(json_data: TokenRequestSchema) -> dict[str, str]:
    claims = create_claims(json_data.provider, json_data.email, json_data.nonce)
    return {
        "identityToken": sign_token(claims, signing_key),
        "authorizationCode": secrets.token_hex(16),
    }


@blueprint.get("/identity/keys")
def get_keys() -> dict[str, Any]:
    return dict(KeySet([signing_key]).as_dict(private=False))


@blueprint.post("/identity/token")
def exchange_code() -> dict[str, str]:
    return {
        "access_token": secrets.token_hex(16),
        "token_type": "Bearer",
        "refresh_token": f"refresh-{request.form['code']}",
    }


@blueprint.post("/identity/revoke")
def revoke_token() -> str:
    return ""
