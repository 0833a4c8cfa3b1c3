from decimal import Decimal
from functools import cache
from zoneinfo import ZoneInfo

from pydantic import Field
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    business_time_zone: ZoneInfo = ZoneInfo("Asia/Shanghai")
    tax_rate: Decimal = Field(default=Decimal("0.13"), ge=0, lt=1, decimal_places=4)

    model_config = {"hide_input_in_errors": True}


@cache
def get_settings() -> Settings:
    return Settings()
