"""The console's forms."""

from flask_wtf import FlaskForm
from wtforms import IntegerField, PasswordField, SelectField, StringField, TextAreaField
from wtforms.fields import EmailField, SelectChoice
from wtforms.validators import DataRequired, Length
from wtforms.widgets import HiddenInput

from lemma.console.labels import CATEGORY_LABELS
from lemma.help.models import HelpCategory
from lemma.help.service import ArticleContent
from lemma.text import clean_text, collapse_whitespace

MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 10_000


def _clean_field(text: str | None) -> str:
    return clean_text(text or "")


def normalize_email(email: str | None) -> str:
    return _clean_field(email).lower()


class LoginForm(FlaskForm):  # type: ignore[misc]
    email = EmailField("Email", [DataRequired("Enter your email.")], filters=[normalize_email])
    password = PasswordField("Password", [DataRequired("Enter your password.")])


class ArticleForm(FlaskForm):  # type: ignore[misc]
    title = StringField(
        "Title",
        [
            DataRequired("Enter a title."),
            Length(max=MAX_TITLE_LENGTH, message="Use up to %(max)d characters, not %(length)d."),
        ],
        filters=[_clean_field, collapse_whitespace],
    )
    category = SelectField(
        "Category",
        choices=[SelectChoice(*item) for item in CATEGORY_LABELS.items()],
        coerce=HelpCategory,
    )
    body = TextAreaField(
        "Body",
        [
            DataRequired("Write the article's text."),
            Length(max=MAX_BODY_LENGTH, message="Use up to %(max)d characters, not %(length)d."),
        ],
        filters=[_clean_field],
    )
    # The article's version when the form was opened.
    version = IntegerField(default=0, widget=HiddenInput())

    def get_content(self) -> ArticleContent:
        return ArticleContent(self.category.data, self.title.data, self.body.data)
