"""The lifecycle of an answer, from the accepted question to its final status."""
