"""What an administrator still has to enter on a new installation."""

from typing import Literal

from sqlalchemy import select
from sqlmodel import col

from dealerlane.access_control.permissions import ALL_PERMISSIONS
from dealerlane.access_control.principals import Context
from dealerlane.catalog.models import Product
from dealerlane.core.database import fetch_rows
from dealerlane.core.schemas import ApiModel
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Role, Side, User

COMPLETED_STEPS = select(
    select(Role).where(col(Role.permissions) != [ALL_PERMISSIONS]).exists().label("roles"),
    select(User).where(col(User.side) != Side.ADMIN).exists().label("users"),
    select(Product).exists().label("products"),
    select(Dealer).exists().label("dealers"),
)


class SetupStepOutput(ApiModel):
    step: Literal["roles", "users", "products", "dealers"]
    is_done: bool


async def list_setup_steps(context: Context) -> list[SetupStepOutput] | None:
    if not context.user.is_administrator:
        return None
    (steps,) = await fetch_rows(context.session, COMPLETED_STEPS)
    if all(steps.values()):
        return None
    return [SetupStepOutput(step=step, is_done=is_done) for step, is_done in steps.items()]
