"""Development entry and stand-ins. The production entry imports nothing from here."""
