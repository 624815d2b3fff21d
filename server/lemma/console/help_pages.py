"""The pages that list, edit, reorder and delete help articles."""

from apiflask import APIBlueprint
from flask import abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from lemma.console.authentication import require_editor
from lemma.console.forms import MAX_BODY_LENGTH, ArticleForm
from lemma.console.labels import CATEGORY_LABELS
from lemma.console.rendering import render_markdown
from lemma.help import service
from lemma.help.models import HelpArticle
from lemma.text import clean_text

blueprint = APIBlueprint("help", __name__, url_prefix="/console/help", enable_openapi=False)
blueprint.before_request(require_editor)


@blueprint.get("")
def list_articles() -> str:
    return render_template(
        "console/help_list.html", articles=service.list_articles(), categories=CATEGORY_LABELS
    )


@blueprint.route("/new", methods=["GET", "POST"])
def create_article() -> ResponseReturnValue:
    form = ArticleForm()
    if not form.validate_on_submit():
        return _render_form(form, None), 422 if form.errors else 200
    service.create_article(form.get_content())
    return _redirect_to_list(f"Published “{form.title.data}”.")


@blueprint.get("/<article_id>")
def edit_article(article_id: str) -> str:
    article = _find_article(article_id) or abort(404)
    return _render_form(ArticleForm(obj=article), article)


@blueprint.post("/<article_id>")
def update_article(article_id: str) -> ResponseReturnValue:
    form = ArticleForm()
    article = _find_article(article_id, for_update=True)
    if article is None:
        return _render_form(form, None, conflict="deleted"), 409
    if not form.validate():
        return _render_form(form, article), 422
    try:
        service.update_article(article, form.get_content(), form.version.data)
    except service.EditConflictError:
        # The page shows the other editor's text, so saving again replaces it knowingly.
        form.version.raw_data = [article.version]
        return _render_form(form, article, conflict="edited"), 409
    return _redirect_to_list(f"Saved “{article.title}”.")


@blueprint.get("/<article_id>/delete")
def confirm_deletion(article_id: str) -> str:
    article = _find_article(article_id) or abort(404)
    return render_template("console/help_delete.html", article=article)


@blueprint.post("/<article_id>/delete")
def delete_article(article_id: str) -> ResponseReturnValue:
    article = _find_article(article_id, for_update=True) or abort(404)
    try:
        service.delete_article(article, request.form.get("version", default=0, type=int))
    except service.EditConflictError:
        return render_template("console/help_delete.html", article=article, has_conflict=True), 409
    return _redirect_to_list(f"Deleted “{article.title}”.")


@blueprint.post("/<article_id>/move/<any(up, down):direction>")
def move_article(article_id: str, direction: str) -> ResponseReturnValue:
    article = _find_article(article_id) or abort(404)
    service.move_article(article, -1 if direction == "up" else 1)
    # The anchor returns the scroll position and keyboard focus to the pressed button.
    return redirect(url_for(".list_articles", _anchor=f"{direction}-{article.id}"))


@blueprint.post("/preview")
def preview_body() -> str:
    return render_markdown(clean_text(request.form["body"])[:MAX_BODY_LENGTH])


def _find_article(article_id: str, *, for_update: bool = False) -> HelpArticle | None:
    """A URL can hold a NUL, which PostgreSQL rejects."""
    return service.find_article(clean_text(article_id), for_update=for_update)


def _render_form(form: ArticleForm, article: HelpArticle | None, conflict: str = "") -> str:
    return render_template("console/help_form.html", form=form, article=article, conflict=conflict)


def _redirect_to_list(message: str) -> ResponseReturnValue:
    flash(message)
    return redirect(url_for(".list_articles"))
