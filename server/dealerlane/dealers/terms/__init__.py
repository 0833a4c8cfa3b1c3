"""Payment terms, which change only through a `termChange` review."""
