"""Describes and updates accounts."""

from sqlalchemy import select

from lemma.accounts.models import User
from lemma.accounts.schemas import (
    PreviewFeatureSchema,
    SessionSchema,
    UpdateAccountSchema,
    UserSchema,
)
from lemma.accounts.sessions import create_session
from lemma.database import db
from lemma.errors import ApiError, ErrorCode
from lemma.flags.service import list_available_features, select_feature
from lemma.live.service import notify_change


def start_session(user: User) -> SessionSchema:
    session = SessionSchema(token=create_session(user), user=serialize_user(user))
    db.session.commit()
    return session


def update_account(user: User, changes: UpdateAccountSchema) -> None:
    # The lock keeps concurrent requests from overwriting each other's feature selection.
    query = select(User).filter_by(id=user.id).with_for_update(key_share=True, of=User)
    if db.session.scalar(query.execution_options(populate_existing=True)) is None:
        raise ApiError(401, ErrorCode.SESSION_EXPIRED, f"user {user.id} was deleted")
    for feature in changes.preview_features:
        select_feature(user, feature.key, is_selected=feature.is_active)
    if changes.answer_language is not None:
        user.answer_language = changes.answer_language
    if changes.explanation_level is not None:
        user.explanation_level = changes.explanation_level
    if changes.about_text is not None:
        user.about_text = changes.about_text
    db.session.commit()
    notify_change(user.id, "account")


def serialize_user(user: User) -> UserSchema:
    return UserSchema(
        id=user.id,
        auth_id=user.auth_id,
        email=user.email,
        is_anonymous=user.is_anonymous,
        plan=user.plan,
        answer_language=user.answer_language,
        explanation_level=user.explanation_level,
        about_text=user.about_text,
        preview_features=[
            PreviewFeatureSchema(key=key, is_active=key in user.selected_features)
            for key in list_available_features(user)
        ],
        created_at=user.created_at,
    )
