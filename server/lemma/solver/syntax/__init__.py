"""The syntax tree of a formula as written, with its parser and printers. No SymPy."""
