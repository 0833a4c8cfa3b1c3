"""The review engine: routing, states and history. It imports no domain."""
