import re
from decimal import Decimal
from functools import cache
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

from pydantic import Field, ValidationError, field_validator
from pydantic_core import PydanticCustomError
from pydantic_settings import BaseSettings

HOST_PATTERN = re.compile(r"(\[[^]]+\]|[^:@]*)(:[0-9]{1,5})?")


def is_database_url(url: str) -> bool:
    try:
        parts = urlsplit(url)
    except ValueError:
        return False
    hosts = parts.netloc.split("@", 1)[-1].split(",")
    has_scheme = url.startswith(("postgresql://", "postgres://"))
    return has_scheme and all(HOST_PATTERN.fullmatch(host) for host in hosts)


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    business_time_zone: ZoneInfo = ZoneInfo("Asia/Shanghai")
    tax_rate: Decimal = Field(default=Decimal("0.13"), ge=0, lt=1, decimal_places=4)

    model_config = {"hide_input_in_errors": True}

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        if not is_database_url(url):
            raise PydanticCustomError(
                "invalidUrl",
                "Expected postgresql://USER:PASSWORD@HOST:PORT/NAME, with PASSWORD percent-encoded",
            )
        return url


@cache
def get_settings() -> Settings:
    """A missing or malformed setting ends the program with a one-line message."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{str(item['loc'][0]).upper()} "
            + ("is not set" if item["type"] == "missing" else f"is invalid: {item['msg']}")
            for item in error.errors()
        ]
        raise SystemExit("; ".join(problems)) from None
