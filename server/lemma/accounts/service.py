"""Creates and describes accounts."""

from lemma.accounts.models import User
from lemma.accounts.schemas import PreviewFeatureSchema, SessionSchema, UserSchema
from lemma.accounts.sessions import create_session
from lemma.database import db
from lemma.flags.service import list_available_features


def create_guest() -> SessionSchema:
    user = User()
    token = create_session(user)
    db.session.commit()
    return SessionSchema(token=token, user=serialize_user(user))


def serialize_user(user: User) -> UserSchema:
    return UserSchema(
        id=user.id,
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
