"""The console's test login."""

from dev.logins import TEST_PASSWORD
from lemma.console.service import create_editor, find_editor

EDITOR_EMAIL = "editor@example.com"


def seed_editor() -> None:
    if find_editor(EDITOR_EMAIL) is None:
        create_editor(EDITOR_EMAIL, TEST_PASSWORD)
