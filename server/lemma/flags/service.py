"""Decides which preview features a user has."""

from sqlalchemy import select

from lemma.accounts.models import User
from lemma.billing.models import Plan
from lemma.database import db
from lemma.errors import ApiError, ErrorCode
from lemma.flags.models import FeatureFlag, FeatureKey


def list_available_features(user: User) -> list[FeatureKey]:
    """Return the features that `user` may turn on."""
    query = select(FeatureFlag.key).where(FeatureFlag.enabled).order_by(FeatureFlag.key)
    if user.plan is not Plan.PREMIUM:
        query = query.where(~FeatureFlag.premium_only)
    return list(db.session.scalars(query))


def is_feature_active(user: User, key: FeatureKey) -> bool:
    return key in user.selected_features and key in list_available_features(user)


def require_feature(user: User, key: FeatureKey) -> None:
    if not is_feature_active(user, key):
        raise ApiError(403, ErrorCode.FEATURE_UNAVAILABLE, f"feature {key} is not active")


def select_feature(user: User, key: FeatureKey, *, is_selected: bool) -> None:
    """Turn a feature on or off for `user`, in the current transaction."""
    other_keys = [selected_key for selected_key in user.selected_features if selected_key != key]
    user.selected_features = [*other_keys, key] if is_selected else other_keys
    if is_selected:
        require_feature(user, key)
