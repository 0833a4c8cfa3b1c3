"""The order lifecycle, over-limit reviews and order changes."""
