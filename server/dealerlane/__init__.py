"""Dealerlane API server."""
