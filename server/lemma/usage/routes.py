"""The usage route."""

from apiflask import APIBlueprint

from lemma.accounts.sessions import get_current_user, token_auth
from lemma.usage import service
from lemma.usage.schemas import UsageSchema

blueprint = APIBlueprint("usage", __name__)


@blueprint.get("/usage")
@blueprint.auth_required(token_auth)
@blueprint.output(UsageSchema)
def get_usage() -> UsageSchema:
    """Report today's counters and limits."""
    return service.get_usage(get_current_user())
