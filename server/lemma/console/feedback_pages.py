"""The pages on which editors review thumbs downs."""

from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from lemma.console.authentication import require_editor
from lemma.console.labels import FEEDBACK_LABELS
from lemma.feedback import review
from lemma.feedback.models import FeedbackStatus
from lemma.media.service import read_attachment

blueprint = APIBlueprint("feedback", __name__, url_prefix="/console/feedback", enable_openapi=False)
blueprint.before_request(require_editor)


@blueprint.context_processor
def add_template_values() -> dict[str, object]:
    return {"labels": FEEDBACK_LABELS, "list_arguments": _get_list_arguments()}


@blueprint.get("")
def list_feedback() -> str:
    try:
        feedback_filter = review.FeedbackFilter.model_validate(_get_list_arguments())
    except ValidationError:
        abort(422)
    items, next_cursor = review.list_items(feedback_filter, request.args.get("cursor", ""))
    return render_template(
        "console/feedback_list.html",
        items=items,
        next_cursor=next_cursor,
        selected=feedback_filter.model_dump(),
        counts=review.count_by_option(feedback_filter),
    )


@blueprint.get("/<uuid:feedback_id>")
def show_feedback(feedback_id: UUID) -> str:
    item = review.find_item(feedback_id) or abort(404)
    return render_template("console/feedback_item.html", feedback=item.feedback, turn=item.turn)


@blueprint.get("/<uuid:feedback_id>/<any(question, answer):part>/image")
def send_image(feedback_id: UUID, part: str) -> Response:
    """Serve the question's photo or the answer's image. No other attachment is reachable."""
    item = review.find_item(feedback_id) or abort(404)
    turn = item.turn or abort(404)
    attachment = (turn.question if part == "question" else turn.answer).attachment or abort(404)
    return Response(read_attachment(attachment), mimetype=attachment.mime_type)


@blueprint.post("/<uuid:feedback_id>/mark/<any(new, reviewed):new_status>")
def set_status(feedback_id: UUID, new_status: str) -> ResponseReturnValue:
    review.set_status(feedback_id, FeedbackStatus(new_status))
    flash(f"Marked as {new_status}.")
    return redirect(url_for(".list_feedback", **_get_list_arguments()))


def _get_list_arguments() -> dict[str, Any]:
    """Return the filter and page, which every link carries so that the list keeps its position."""
    names = [*review.FeedbackFilter.model_fields, "cursor"]
    return {name: request.args[name] for name in names if request.args.get(name)}
