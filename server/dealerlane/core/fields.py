"""Input types. Each normalises what was typed and states its limits."""

import re
from collections.abc import Callable
from datetime import date
from decimal import Decimal
from typing import Annotated, Any

from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema
from pydantic_core import PydanticCustomError

from dealerlane.core import normalization
from dealerlane.core.money import MAX_AMOUNT

MAX_QUANTITY = 999_999


def normalize_with(normalize: Callable[[str], str]) -> BeforeValidator:
    """Apply `normalize` before the length checks. Other types pass on to fail as non-strings."""
    return BeforeValidator(lambda value: normalize(value) if isinstance(value, str) else value)


def check_account(account: str) -> str:
    if not re.fullmatch(r"[a-z0-9+][a-z0-9._@-]{1,63}", account):
        raise PydanticCustomError(
            "invalidAccount", "An account is 2 to 64 letters, digits and . _ @ -"
        )
    return account


def check_date_format(value: Any) -> Any:
    # Pydantic would also read a number as a Unix timestamp.
    if not re.fullmatch(r"2[01][0-9]{2}-[0-9]{2}-[0-9]{2}", str(value)):
        raise PydanticCustomError("invalidDate", "A date is YYYY-MM-DD, from 2000 to 2199")
    return value


single_line = normalize_with(normalization.normalize_line)
trimmed = normalize_with(normalization.trim_text)

Name = Annotated[str, Field(min_length=1, max_length=100), single_line]
OptionalName = Annotated[str, Field(max_length=100), single_line]
Address = Annotated[str, Field(min_length=1, max_length=200), single_line]
Note = Annotated[str, Field(max_length=500), trimmed]
Reason = Annotated[str, Field(min_length=2, max_length=500), trimmed]
SearchTerm = OptionalName

Code = Annotated[
    str, Field(min_length=1, max_length=40), normalize_with(normalization.normalize_code)
]
TaxId = Annotated[str, Field(max_length=20), normalize_with(normalization.normalize_tax_id)]
Mobile = Annotated[str, Field(max_length=16), normalize_with(normalization.normalize_mobile)]
TypedAccount = Annotated[
    str, Field(min_length=1, max_length=64), normalize_with(normalization.normalize_account)
]
Account = Annotated[TypedAccount, AfterValidator(check_account)]
TypedPassword = Annotated[
    str,
    Field(min_length=1, max_length=128),
    normalize_with(normalization.reject_control_characters),
]
Password = Annotated[
    str,
    Field(min_length=8, max_length=128),
    normalize_with(normalization.reject_control_characters),
]

parsed_money = BeforeValidator(normalization.parse_money)
parsed_integer = BeforeValidator(normalization.parse_integer)
money_schema = WithJsonSchema({"type": "string", "examples": ["1200.50"]})

PositiveAmount = Annotated[
    Decimal, Field(ge=Decimal("0.01"), le=MAX_AMOUNT), parsed_money, money_schema
]
Amount = Annotated[Decimal, Field(ge=0, le=MAX_AMOUNT), parsed_money, money_schema]
SignedAmount = Annotated[Decimal, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT), parsed_money, money_schema]
Quantity = Annotated[int, Field(ge=1, le=MAX_QUANTITY), parsed_integer]
TermDays = Annotated[int, Field(ge=0, le=180), parsed_integer]

BusinessDate = Annotated[date, BeforeValidator(check_date_format)]
Month = Annotated[str, Field(pattern=r"^2[01][0-9]{2}-(0[1-9]|1[0-2])$")]
