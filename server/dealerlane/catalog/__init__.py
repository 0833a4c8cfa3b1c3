"""Product lines, products, and which of them a dealer may order."""
