"""The product lines and products that each dealer may order."""
