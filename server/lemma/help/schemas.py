"""Response bodies of the help route."""

from datetime import datetime

from pydantic import Field

from lemma.help.models import HelpCategory
from lemma.schemas import Schema


class HelpArticleSchema(Schema):
    id: str
    category: HelpCategory
    title: str
    body: str = Field(description="Markdown.")
    order: int
    updated_at: datetime


class HelpArticleListSchema(Schema):
    items: list[HelpArticleSchema]
