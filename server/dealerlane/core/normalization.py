"""Turns text as people type or paste it into one canonical form."""

import re
import unicodedata
from decimal import Decimal

from pydantic_core import PydanticCustomError

MAX_NUMBER_LENGTH = 40
NUMBER_PATTERN = re.compile(r"[+-]?(?=\.?[0-9])[0-9,]*(\.[0-9]*)?")
GROUPED_NUMBER_PATTERN = re.compile(r"[+-]?[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]*)?")
MAINLAND_MOBILE_PATTERN = re.compile(r"(?:\+86|0086|86)?(1[3-9][0-9]{9})")
INTERNATIONAL_MOBILE_PATTERN = re.compile(r"\+(?!86)[1-9][0-9]{7,14}")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")
DASH_PATTERN = re.compile(r"[\u2010-\u2015\u2212]")
INVISIBLE_CHARACTERS = "\u00ad\u200b\u200c\u200d\u200e\u200f\u202a\u202b\u202c\u2060\ufeff"
TRIMMED_CHARACTERS = " \t\r\n\u00a0\u3000" + INVISIBLE_CHARACTERS


def reject_control_characters(value: str) -> str:
    if CONTROL_CHARACTER_PATTERN.search(value):
        raise PydanticCustomError("invalidCharacter", "Text holds a control character")
    return value


def trim_text(value: str) -> str:
    return reject_control_characters(value).strip(TRIMMED_CHARACTERS)


def normalize_line(value: str) -> str:
    """Return `value` on one line, with single spaces."""
    return " ".join(trim_text(value).split())


def normalize_token(value: str) -> str:
    """Fold full-width characters and dashes, and drop spaces and invisible characters."""
    folded = unicodedata.normalize("NFKC", reject_control_characters(value))
    visible = "".join(char for char in folded if unicodedata.category(char) != "Cf")
    return DASH_PATTERN.sub("-", "".join(visible.split())).replace("。", ".")


def normalize_code(value: str) -> str:
    """Return a document number or product code as it is displayed: upper case, hyphens kept."""
    return normalize_token(value).upper()


def compact_code(value: str) -> str:
    """Return the form in which two codes are compared: upper case, without hyphens."""
    return normalize_code(value).replace("-", "")


def normalize_tax_id(value: str) -> str:
    tax_id = compact_code(value)
    if not re.fullmatch(r"[A-Z0-9]{8,20}", tax_id):
        raise PydanticCustomError("invalidTaxId", "A tax ID is 8 to 20 letters and digits")
    return tax_id


def find_mobile(value: str) -> str | None:
    digits = re.sub(r"[-()]", "", normalize_token(value))
    if mainland_match := MAINLAND_MOBILE_PATTERN.fullmatch(digits):
        return mainland_match[1]
    return digits if INTERNATIONAL_MOBILE_PATTERN.fullmatch(digits) else None


def normalize_mobile(value: str) -> str:
    mobile = find_mobile(value)
    if mobile is None:
        raise PydanticCustomError(
            "invalidMobile", "A mobile is 11 digits, or + and a country code outside +86"
        )
    return mobile


def normalize_account(value: str) -> str:
    return find_mobile(value) or normalize_token(value).lower()


def parse_number(value: object) -> Decimal:
    text = normalize_token(str(value)).removeprefix("¥").removesuffix("元").replace("-¥", "-", 1)
    if len(text) > MAX_NUMBER_LENGTH or not NUMBER_PATTERN.fullmatch(text):
        raise PydanticCustomError("notANumber", "Value is not a number")
    if "," in text and not GROUPED_NUMBER_PATTERN.fullmatch(text):
        raise PydanticCustomError("ambiguousNumber", "A comma may only separate thousands")
    return Decimal(text.replace(",", ""))


def parse_money(value: object) -> Decimal:
    number = parse_number(value)
    if len(f"{number:f}".partition(".")[2]) > 2:
        raise PydanticCustomError("tooManyDecimals", "An amount has at most 2 decimals")
    return Decimal(f"{number:z.2f}")


def parse_integer(value: object) -> int:
    if type(value) is int:
        return value
    number = parse_number(value)
    # "1.000" may mean one or one thousand.
    if re.search(r"\.[0-9]{3}$", f"{number:f}"):
        raise PydanticCustomError("ambiguousNumber", "A point may not separate thousands")
    if number != number.to_integral_value():
        raise PydanticCustomError("notAnInteger", "Value is not a whole number")
    return int(number)
