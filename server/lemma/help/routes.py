"""The public route for help articles."""

from apiflask import APIBlueprint

from lemma.help import service
from lemma.help.schemas import HelpArticleListSchema

blueprint = APIBlueprint("help", __name__)


@blueprint.get("/help")
@blueprint.output(HelpArticleListSchema)
def list_help_articles() -> HelpArticleListSchema:
    """List all articles in reading order. Needs no token."""
    return HelpArticleListSchema(items=service.list_articles())
