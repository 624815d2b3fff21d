"""Finds text inside a user's messages, ignoring case and accents."""

import unicodedata
from bisect import bisect_left, bisect_right
from itertools import accumulate
from uuid import UUID

import regex
from sqlalchemy import func, select

from lemma.accounts.models import User
from lemma.chats.models import Chat, Message
from lemma.chats.schemas import MessageMatchSchema
from lemma.database import begin_with_custom_plans, db
from lemma.text import truncate_graphemes

MAX_MATCH_COUNT = 20
EXCERPT_LENGTH_BEFORE = 30
EXCERPT_LENGTH_AFTER = 100

# Only accents: the marks of scripts such as Devanagari and kana distinguish words.
_ACCENTS = regex.compile(r"\p{InCombiningDiacriticalMarks}")


def fold_text(text: str) -> str:
    return _ACCENTS.sub("", unicodedata.normalize("NFKD", text).casefold())


def search_messages(user: User, query: str) -> list[MessageMatchSchema]:
    """Return the newest matching message of each chat, newest first."""
    folded_query = fold_text(query)
    if not folded_query:
        return []
    newest_match = func.max(Message.sequence_number)
    sequence_numbers = (
        select(newest_match)
        .join(Message.chat)
        .where(
            Message.user_id == user.id,
            Message.search_text.contains(folded_query, autoescape=True),
            ~Message.is_superseded,
            # Redundant, but without it the join can scan every user's chats.
            Chat.user_id == user.id,
            Chat.deleted_at.is_(None),
        )
        .group_by(Message.chat_id)
        .order_by(newest_match.desc())
        .limit(MAX_MATCH_COUNT)
    )
    # The generic plan is 30 times slower for an account with 10,000 messages.
    begin_with_custom_plans()
    rows = db.session.execute(
        select(Chat, Message.id, Message.plain_text)
        .join_from(Message, Chat)
        .where(Message.user_id == user.id, Message.sequence_number.in_(sequence_numbers))
        .order_by(Message.sequence_number.desc())
    ).all()
    db.session.commit()
    return [_create_match(row.Chat, row.id, row.plain_text, folded_query) for row in rows]


def _create_match(chat: Chat, message_id: UUID, text: str, folded_query: str) -> MessageMatchSchema:
    start, end = _locate_match(text, folded_query)
    before = text[max(start - EXCERPT_LENGTH_BEFORE, 0) : start]
    if start > EXCERPT_LENGTH_BEFORE:
        before = "…" + before.split(" ", 1)[-1]
    return MessageMatchSchema(
        chat=chat,
        message_id=message_id,
        before=before,
        match=text[start:end],
        after=truncate_graphemes(text[end:], EXCERPT_LENGTH_AFTER),
    )


def _locate_match(text: str, folded_query: str) -> tuple[int, int]:
    """Return the match's range in `text`. Folding changes lengths, as in ß to ss."""
    folded_start = max(fold_text(text).find(folded_query), 0)
    folded_end = folded_start + len(folded_query)
    folded_lengths = {character: len(fold_text(character)) for character in set(text)}
    folded_ends = list(accumulate(folded_lengths[character] for character in text))
    start = bisect_right(folded_ends, folded_start)
    # Includes a character that is matched in part, and following accents, which fold to nothing.
    end = max(bisect_left(folded_ends, folded_end) + 1, bisect_right(folded_ends, folded_end))
    return start, end
