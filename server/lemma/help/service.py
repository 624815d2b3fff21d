"""Lists, edits, reorders and deletes help articles."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select

from lemma.database import db, get_current_time
from lemma.help.models import HelpArticle, HelpCategory


@dataclass(frozen=True)
class ArticleContent:
    category: HelpCategory
    title: str
    body: str


class EditConflictError(Exception):
    def __init__(self, article: HelpArticle, expected_version: int) -> None:
        super().__init__(
            f"article {article.id} has version {article.version}, not {expected_version}"
        )


def list_articles() -> Sequence[HelpArticle]:
    return db.session.scalars(select(HelpArticle).order_by(HelpArticle.order, HelpArticle.id)).all()


def find_article(article_id: str, *, for_update: bool = False) -> HelpArticle | None:
    return db.session.get(HelpArticle, article_id, with_for_update=for_update or None)


def create_article(content: ArticleContent) -> None:
    """Add an article at the end of its category."""
    db.session.add(
        HelpArticle(
            category=content.category,
            title=content.title,
            body=content.body,
            order=_compute_next_order(content.category),
        )
    )
    db.session.commit()


def update_article(article: HelpArticle, content: ArticleContent, expected_version: int) -> None:
    """Save `content`, unless the article changed after `expected_version`. The caller locks it."""
    _check_version(article, expected_version)
    if content.category is not article.category:
        article.order = _compute_next_order(content.category)
    article.category = content.category
    article.title = content.title
    article.body = content.body
    article.version += 1
    article.updated_at = get_current_time()
    db.session.commit()


def delete_article(article: HelpArticle, expected_version: int) -> None:
    """Delete the article, unless it changed after `expected_version`. The caller locks it."""
    _check_version(article, expected_version)
    db.session.delete(article)
    db.session.commit()


def move_article(article: HelpArticle, offset: int) -> None:
    """Move the article by `offset` positions within its category, stopping at either end."""
    # Locked in id order, so that two simultaneous moves cannot deadlock.
    query = select(HelpArticle).order_by(HelpArticle.id).with_for_update()
    locked_articles = db.session.scalars(query.execution_options(populate_existing=True))
    siblings = sorted(
        (other for other in locked_articles if other.category is article.category),
        key=lambda sibling: sibling.order,
    )
    if article in siblings:
        index = siblings.index(article)
        siblings.insert(max(index + offset, 0), siblings.pop(index))
    for order, sibling in enumerate(siblings, start=1):
        sibling.order = order
    db.session.commit()


def _check_version(article: HelpArticle, expected_version: int) -> None:
    if article.version != expected_version:
        raise EditConflictError(article, expected_version)


def _compute_next_order(category: HelpCategory) -> int:
    query = select(func.max(HelpArticle.order)).where(HelpArticle.category == category)
    return (db.session.scalar(query) or 0) + 1
