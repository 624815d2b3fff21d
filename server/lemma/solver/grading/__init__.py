"""Judges math that a student or a model wrote."""
