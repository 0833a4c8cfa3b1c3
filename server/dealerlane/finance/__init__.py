"""Invoices, receipts, adjustments and statements."""
