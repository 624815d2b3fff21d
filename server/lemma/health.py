"""The health check for load balancers."""

from apiflask import APIBlueprint, EmptySchema
from sqlalchemy import select

from lemma.database import db
from lemma.extensions import get_redis

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(EmptySchema)
def check_health() -> dict[str, str]:
    """Answer 200 when PostgreSQL and Redis respond, and 503 otherwise."""
    db.session.execute(select(1))
    get_redis().ping()
    return {}
