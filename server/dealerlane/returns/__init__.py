"""Returns, their photos and the after-sales track."""
