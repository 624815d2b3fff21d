"""Routes for sessions and the current account."""

from apiflask import APIBlueprint, EmptySchema

from lemma.accounts import service
from lemma.accounts.schemas import SessionSchema, UserSchema
from lemma.accounts.sessions import get_current_session, get_current_user, token_auth
from lemma.database import db
from lemma.extensions import get_settings, limiter

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/guest")
@limiter.limit(lambda: get_settings().guest_rate_limit)
@blueprint.output(SessionSchema)
def create_guest() -> SessionSchema:
    return service.create_guest()


@blueprint.post("/auth/logout")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def end_session() -> None:
    db.session.delete(get_current_session())
    db.session.commit()


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(UserSchema)
def get_account() -> UserSchema:
    return service.serialize_user(get_current_user())
