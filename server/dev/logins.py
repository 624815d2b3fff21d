"""The app's test logins."""


def seed_logins() -> None:
    pass
