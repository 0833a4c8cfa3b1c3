"""Customers and their product registrations."""
