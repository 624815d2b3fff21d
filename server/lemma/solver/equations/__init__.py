"""Steps that solve one equation or inequality for one variable."""
