"""Settings, database access, errors, typed input, paging and idempotency."""
