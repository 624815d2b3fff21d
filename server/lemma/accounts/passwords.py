"""Hashes and verifies passwords without delaying other requests.

Each function first commits the current transaction, so that a burst of sign-ins holds no database
connections while it waits for a thread.
"""

import unicodedata

from werkzeug.security import check_password_hash, generate_password_hash

from lemma.concurrency import run_in_thread
from lemma.database import db


def hash_password(password: str) -> str:
    db.session.commit()
    return run_in_thread(generate_password_hash, _normalize_password(password))


def verify_password(password: str, password_hash: str) -> bool:
    db.session.commit()
    return run_in_thread(check_password_hash, password_hash, _normalize_password(password))


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFKC", password)
