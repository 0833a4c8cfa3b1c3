from uuid import UUID

from pydantic import Field

from dealerlane.core.fields import Reason
from dealerlane.core.schemas import ApiModel, InputModel


class HandoverInput(InputModel):
    owner_id: UUID
    reason: Reason


class HoldingOutput(ApiModel):
    count: int
    names: list[str] = Field(description="The first few")


class HoldingsOutput(ApiModel):
    dealers: HoldingOutput
    customers: HoldingOutput = Field(description="Second-tier customers follow their dealer")
    pending_reviews: HoldingOutput
