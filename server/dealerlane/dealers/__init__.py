"""Dealers and their payment terms."""
