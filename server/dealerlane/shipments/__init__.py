"""Shipments and logistics events."""
