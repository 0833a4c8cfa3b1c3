"""Administration of users, roles and departments."""
