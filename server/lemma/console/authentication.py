"""Finds the signed-in editor from the session cookie, and guards pages."""

from flask import g, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue

from lemma.console import service

SESSION_ID_KEY = "editor_session_id"


def require_editor() -> ResponseReturnValue | None:
    """A `before_request` function that sets `g.editor`, or answers instead of the page."""
    session_id = session.get(SESSION_ID_KEY)
    g.editor = service.find_session_editor(session_id) if session_id else None
    if g.editor:
        return None
    if request.method == "POST":
        # A redirect would discard the form; from this page, a reload sends it again.
        return render_template("console/session_ended.html"), 401
    return redirect(url_for("console.sign_in", next=request.full_path.removesuffix("?")))
