"""Routes for sessions and the current account."""

from apiflask import APIBlueprint, EmptySchema
from flask import request

from lemma.accounts import deletion, password_reset, registration, service
from lemma.accounts.apple import exchange_apple_code
from lemma.accounts.identity import verify_identity
from lemma.accounts.models import IdentityProvider, User, UserSession
from lemma.accounts.schemas import (
    IdentityCredentialSchema,
    LoginSchema,
    PasswordResetRequestSchema,
    PasswordResetSchema,
    SessionSchema,
    SignUpSchema,
    UpdateAccountSchema,
    UserSchema,
)
from lemma.accounts.sessions import (
    create_token,
    end_sessions,
    get_current_session,
    get_current_user,
    token_auth,
)
from lemma.extensions import get_settings, limiter
from lemma.rate_limits import enforce_rate_limit

blueprint = APIBlueprint("accounts", __name__)

limit_signups = limiter.shared_limit(lambda: get_settings().signup_rate_limit, "signup")
limit_logins = limiter.shared_limit(lambda: get_settings().login_rate_limit, "login")
limit_resets = limiter.limit(lambda: get_settings().password_reset_rate_limit)


@blueprint.post("/auth/guest")
@limiter.limit(lambda: get_settings().guest_rate_limit)
@blueprint.output(SessionSchema)
def create_guest() -> SessionSchema:
    return service.start_session(User())


@blueprint.post("/auth/signup")
@limit_signups
@blueprint.input(SignUpSchema)
@blueprint.output(SessionSchema)
def sign_up(json_data: SignUpSchema) -> SessionSchema:
    credentials = registration.create_email_credentials(json_data.email, json_data.password)
    return service.start_session(registration.register_user(User(), credentials))


@blueprint.post("/auth/login")
@limit_logins
@blueprint.input(LoginSchema)
@blueprint.output(SessionSchema)
def log_in(json_data: LoginSchema) -> SessionSchema:
    settings, email = get_settings(), json_data.email
    enforce_rate_limit(settings.login_client_rate_limit, f"login:{email}:{request.remote_addr}")
    enforce_rate_limit(settings.login_email_rate_limit, f"login:{email}")
    return service.start_session(registration.authenticate_user(email, json_data.password))


@blueprint.post("/auth/oauth")
@limit_logins
@blueprint.input(IdentityCredentialSchema)
@blueprint.output(SessionSchema)
def log_in_with_identity(json_data: IdentityCredentialSchema) -> SessionSchema:
    """Sign in with Apple or Google. The first sign-in creates the account."""
    user = registration.get_or_register_user(verify_identity(json_data))
    _queue_code_exchange(user, json_data)
    return service.start_session(user)


@blueprint.post("/auth/upgrade")
@limit_signups
@blueprint.auth_required(token_auth)
@blueprint.input(SignUpSchema)
@blueprint.output(SessionSchema)
def upgrade_with_email(json_data: SignUpSchema) -> SessionSchema:
    """Register the current guest, who keeps their id and session."""
    credentials = registration.create_email_credentials(json_data.email, json_data.password)
    registration.upgrade_guest(get_current_user(), credentials)
    return _serialize_current_session()


@blueprint.post("/auth/upgrade/oauth")
@limit_signups
@blueprint.auth_required(token_auth)
@blueprint.input(IdentityCredentialSchema)
@blueprint.output(SessionSchema)
def upgrade_with_identity(json_data: IdentityCredentialSchema) -> SessionSchema:
    """Register the current guest with Apple or Google."""
    credentials = registration.create_identity_credentials(verify_identity(json_data))
    registration.upgrade_guest(get_current_user(), credentials)
    _queue_code_exchange(get_current_user(), json_data)
    return _serialize_current_session()


@blueprint.post("/auth/password-reset")
@limit_resets
@blueprint.input(PasswordResetRequestSchema)
@blueprint.output(EmptySchema, status_code=204)
def request_password_reset(json_data: PasswordResetRequestSchema) -> None:
    """Mail a reset code. The response is the same whether or not the account exists."""
    rate_limit = get_settings().password_reset_email_rate_limit
    enforce_rate_limit(rate_limit, f"password-reset:{json_data.email}")
    password_reset.request_password_reset(json_data.email)


@blueprint.post("/auth/password-reset/confirm")
@limit_resets
@blueprint.input(PasswordResetSchema)
@blueprint.output(SessionSchema)
def confirm_password_reset(json_data: PasswordResetSchema) -> SessionSchema:
    """Set a new password, end the account's sessions and start a new one."""
    user = password_reset.reset_password(json_data.email, json_data.code, json_data.password)
    return service.start_session(user)


@blueprint.post("/auth/logout")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def log_out() -> None:
    """End the current session. A guest's account is deleted, since nothing can reach it again."""
    session = get_current_session()
    if session.user.is_anonymous:
        deletion.delete_account(session.user)
    else:
        end_sessions(UserSession.id == session.id)


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(UserSchema)
def get_account() -> UserSchema:
    return service.serialize_user(get_current_user())


@blueprint.patch("/account")
@blueprint.auth_required(token_auth)
@blueprint.input(UpdateAccountSchema)
@blueprint.output(UserSchema)
def update_account(json_data: UpdateAccountSchema) -> UserSchema:
    service.update_account(get_current_user(), json_data)
    return service.serialize_user(get_current_user())


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> None:
    """Delete the account with its sessions, chats, feedback and media."""
    deletion.delete_account(get_current_user())


def _queue_code_exchange(user: User, credential: IdentityCredentialSchema) -> None:
    if credential.provider is IdentityProvider.APPLE and credential.authorization_code:
        exchange_apple_code.delay(str(user.id), credential.authorization_code)


def _serialize_current_session() -> SessionSchema:
    session = get_current_session()
    return SessionSchema(token=create_token(session), user=service.serialize_user(session.user))
