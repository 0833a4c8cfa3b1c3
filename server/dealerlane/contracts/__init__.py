"""Contract review."""
