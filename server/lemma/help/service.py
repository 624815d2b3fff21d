"""Lists, edits, reorders and deletes help articles."""

from collections.abc import Sequence

from sqlalchemy import select

from lemma.database import db
from lemma.help.models import HelpArticle


def list_articles() -> Sequence[HelpArticle]:
    return db.session.scalars(select(HelpArticle).order_by(HelpArticle.order, HelpArticle.id)).all()
