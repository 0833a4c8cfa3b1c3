"""The tables that row scope reads: users, roles, departments, dealers and customers."""
