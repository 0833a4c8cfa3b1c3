"""A sample manufacturer with a year of history, made through the server's services."""
