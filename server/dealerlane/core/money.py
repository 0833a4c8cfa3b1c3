from decimal import ROUND_HALF_UP, Decimal

ZERO = Decimal("0.00")
MAX_AMOUNT = Decimal("9999999999.99")


def round_money(value: Decimal) -> Decimal:
    return value.quantize(ZERO, rounding=ROUND_HALF_UP)


def format_money(value: Decimal) -> str:
    return f"{value:z.2f}"


def calculate_discount_percent(list_price: Decimal, price: Decimal) -> Decimal:
    return round_money((list_price - price) * 100 / list_price)
