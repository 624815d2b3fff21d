"""Numeric checks that evaluate the problem as written, independently of SymPy."""
