"""Sign-in, the public page, and the headers and error page that all console pages share."""

import re

from apiflask import APIBlueprint, HTTPError
from flask import Response, abort, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_wtf import CSRFProtect
from werkzeug.exceptions import HTTPException

from lemma.console import service
from lemma.console.authentication import SESSION_ID_KEY
from lemma.console.forms import LoginForm, normalize_email
from lemma.errors import OUTAGE_ERRORS, report_outage
from lemma.extensions import get_settings, limiter

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
        "img-src 'self'; connect-src 'self'; form-action 'self'; frame-ancestors 'none'; "
        "base-uri 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}
CONSOLE_PATH = re.compile(r"/console/[\w/?&=%.-]*", re.ASCII)

csrf = CSRFProtect()
blueprint = APIBlueprint(
    "console",
    __name__,
    enable_openapi=False,
    template_folder="templates",
    static_folder="static",
    static_url_path="/console/static",
)
blueprint.before_request(csrf.protect)


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


@blueprint.errorhandler(HTTPError)
@blueprint.errorhandler(HTTPException)
def show_error(error: HTTPError | HTTPException) -> ResponseReturnValue:
    status_code = error.status_code if isinstance(error, HTTPError) else error.code or 500
    return render_template("console/error.html", status_code=status_code), status_code


for error_type in OUTAGE_ERRORS:
    blueprint.register_error_handler(error_type, lambda error: show_error(report_outage(error)))


@blueprint.get("/console/")
def show_start_page() -> ResponseReturnValue:
    return redirect(url_for("console.feedback.list_feedback"))


@blueprint.get("/console/<path:_path>")
def reject_unknown_path(_path: str) -> ResponseReturnValue:
    """Without this route, the API's JSON error would answer."""
    abort(404)


def _is_failed_sign_in(response: Response) -> bool:
    return response.status_code == 401


@blueprint.route("/console/login", methods=["GET", "POST"])
@limiter.limit(
    lambda: get_settings().console_login_rate_limit,
    methods=["POST"],
    deduct_when=_is_failed_sign_in,
)
@limiter.limit(
    lambda: get_settings().login_email_rate_limit,
    methods=["POST"],
    deduct_when=_is_failed_sign_in,
    key_func=lambda: f"email:{normalize_email(request.form.get('email'))}",
)
def sign_in() -> ResponseReturnValue:
    form = LoginForm()
    if not form.validate_on_submit():
        return render_template("console/login.html", form=form), 422 if form.errors else 200
    session_id = service.start_session(form.email.data, form.password.data)
    if session_id is None:
        form.password.errors.append("Wrong email or password.")
        return render_template("console/login.html", form=form), 401
    session[SESSION_ID_KEY] = session_id
    next_path = request.args.get("next", "")
    return redirect(next_path) if CONSOLE_PATH.fullmatch(next_path) else show_start_page()


@blueprint.post("/console/logout")
def sign_out() -> ResponseReturnValue:
    if session_id := session.pop(SESSION_ID_KEY, None):
        service.end_session(session_id)
    return redirect(url_for("console.sign_in"))


@blueprint.get("/account-deletion")
def explain_account_deletion() -> str:
    """Public. Google Play's listing links to this page."""
    support_email = get_settings().support_email
    return render_template("console/account_deletion.html", support_email=support_email)
