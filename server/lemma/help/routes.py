"""The public route for help articles."""

from apiflask import APIBlueprint
from flask import Response, request

from lemma.help import service
from lemma.help.schemas import HelpArticleListSchema

blueprint = APIBlueprint("help", __name__)


@blueprint.get("/help")
@blueprint.output(HelpArticleListSchema)
def list_help_articles() -> HelpArticleListSchema:
    """List all articles in reading order. Needs no token."""
    return HelpArticleListSchema(items=service.list_articles())


@blueprint.after_request
def allow_revalidation(response: Response) -> Response:
    """Answer 304 while the articles are unchanged; the app asks again whenever Help opens."""
    if response.status_code == 200:
        response.cache_control.no_cache = True
        response.add_etag()
        response.make_conditional(request)
    return response
