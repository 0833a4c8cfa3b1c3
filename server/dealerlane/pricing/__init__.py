"""Standing prices, special prices and quota."""
