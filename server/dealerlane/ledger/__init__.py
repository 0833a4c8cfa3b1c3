"""The only writer of a dealer's credit figures."""
