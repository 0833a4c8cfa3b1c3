"""Passes a leaving user's dealers and customers to a colleague."""
