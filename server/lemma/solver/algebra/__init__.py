"""Rewrites expressions one operation at a time, computing with SymPy."""
