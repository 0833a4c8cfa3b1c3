from typing import Literal

from fastapi import Request
from sqlmodel import literal, select

from dealerlane.core.routing import create_router, get_session
from dealerlane.core.schemas import ApiModel

router = create_router("health")


class HealthOutput(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(request: Request) -> HealthOutput:
    """Answers 503 while the database cannot be reached."""
    await get_session(request).exec(select(literal(1)))
    return HealthOutput()
