from sqlalchemy import Sequence
from sqlmodel import select

from dealerlane.core.clock import get_business_date
from dealerlane.core.database import Session


async def generate_document_number(session: Session, prefix: str, sequence: Sequence) -> str:
    """Return a number such as SO-202701-0148. A rolled-back transaction leaves a gap."""
    serial = (await session.exec(select(sequence.next_value()))).one()
    return f"{prefix}-{get_business_date():%Y%m}-{serial:04d}"
