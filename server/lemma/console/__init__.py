"""The support editors' web console."""
