"""The current user, permissions and row scope."""
