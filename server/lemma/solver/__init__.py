"""Exact math. Import `pool` and `results` from outside; neither loads SymPy in the caller."""
