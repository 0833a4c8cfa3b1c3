"""The stored inbox and its push socket."""
