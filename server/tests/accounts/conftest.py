"""Fixtures that run the stand-in mail server and identity provider on loopback."""

import socket
from threading import Thread

import pytest
from aiosmtpd.controller import Controller
from apiflask import APIFlask
from flask import request
from joserfc.jwk import ECKey
from pydantic import SecretStr
from werkzeug.serving import make_server

from dev import identity_provider
from dev.mail_server import InboxHandler, read_inbox
from dev.settings import FAKE_CLIENT_ID
from lemma.accounts.models import IdentityProvider
from tests.accounts.helpers import EMAIL


@pytest.fixture(scope="session")
def mail_server(migrated_app):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    handler = InboxHandler(migrated_app.extensions["redis"])
    controller = Controller(handler, hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def deliver_mail(app, settings, mail_server, run_queued_tasks):
    """Return a function that runs the queued tasks and returns all mail so far, newest first."""
    settings.mail_server = mail_server.hostname
    settings.mail_port = mail_server.port
    settings.mail_security = "none"

    def deliver():
        run_queued_tasks()
        return read_inbox(app.extensions["redis"])

    return deliver


@pytest.fixture(scope="session")
def identity_server():
    provider_app = APIFlask(__name__)
    provider_app.register_blueprint(identity_provider.blueprint)
    server = make_server("127.0.0.1", 0, provider_app)
    server.received_requests = []
    provider_app.before_request(
        lambda: server.received_requests.append((request.path, request.form.to_dict()))
    )
    Thread(target=server.serve_forever, daemon=True).start()
    yield server
    server.shutdown()


@pytest.fixture(autouse=True)
def provider_requests(settings, identity_server):
    """Configure both providers. Return a function that lists the forms sent to one endpoint."""
    url = f"http://127.0.0.1:{identity_server.port}/dev/identity"
    settings.google_client_id = settings.apple_client_id = FAKE_CLIENT_ID
    settings.google_keys_url = f"{url}/keys"
    settings.apple_auth_url = url
    settings.apple_team_id = "team-id"
    settings.apple_key_id = "key-id"
    settings.apple_private_key = SecretStr(ECKey.generate_key().as_pem(private=True).decode())
    identity_server.received_requests.clear()
    return lambda endpoint: [
        form for path, form in identity_server.received_requests if path.endswith(endpoint)
    ]


@pytest.fixture
def create_credential():
    """Return a function that builds a sign-in body. A claim that is set to None is left out."""

    def create(provider="apple", key=None, **claim_overrides):
        claims = identity_provider.create_claims(IdentityProvider(provider), EMAIL, "raw-nonce")
        claims = {
            name: value for name, value in (claims | claim_overrides).items() if value is not None
        }
        token = identity_provider.sign_token(claims, key or identity_provider.signing_key)
        body = {"provider": provider, "identityToken": token}
        apple_fields = {"nonce": "raw-nonce", "authorizationCode": "code"}
        return body | apple_fields if provider == "apple" else body

    return create
