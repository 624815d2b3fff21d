"""Photos, voice recordings and generated images."""
