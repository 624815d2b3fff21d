"""Steps for derivatives, integrals and limits."""
