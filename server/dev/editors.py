"""The console's test login."""


def seed_editor() -> None:
    pass
