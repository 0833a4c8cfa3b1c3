from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlmodel import col

from dealerlane.catalog.models import Product
from dealerlane.core.database import Session
from dealerlane.core.search import build_reference_filter
from dealerlane.core.search_text import build_text_filter


async def build_product_filter(
    session: Session, product_id: SQLColumnExpression[Any], term: str
) -> ColumnElement[bool]:
    """Match the rows whose `product_id` is a product with `term` in its name or code."""
    is_match = build_text_filter(term, col(Product.search_text))
    return await build_reference_filter(session, product_id, Product, is_match)
