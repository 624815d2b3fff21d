"""Preview features."""
