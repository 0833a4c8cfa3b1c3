"""Add the `search_text` columns with their indexes, and index the price filters."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

SEARCHED_TEXTS = {
    "customer": ["name", "contact", "region", "tax_id"],
    "dealer_event": ["subject", "comment"],
    "ledger_entry": ["reference_number", "note"],
    "message": [
        f"coalesce(params ->> '{name}', '')" for name in ("subject", "dealerName", "actorName")
    ],
    "order_event": ["order_number", "comment"],
    "process": ["subject"],
    "process_history": ["subject", "comment"],
    "product": ["name", "code"],
    "product_registration": ["project_name"],
    "sales_order": ["order_number", "first_product_name"],
}
IS_DEALER_ACTIVITY = sa.text(
    "kind IN ('submitted', 'remainderClosed', 'cancelled') OR kind = 'confirmed' AND process_id IS NOT NULL"
)


def upgrade() -> None:
    copy_column("order_number", "sales_order", "order_event", "order_id")
    copy_column("subject", "process", "process_history", "process_id")
    add_search_texts()
    index_search_texts()
    index_prices_and_expiries()


def copy_column(name: str, source_table: str, table: str, reference: str) -> None:
    op.add_column(table, sa.Column(name, sa.String()))
    op.execute(
        f"UPDATE {table} SET {name} = source.{name} FROM {source_table} AS source WHERE source.id = {reference}"
    )
    op.alter_column(table, name, nullable=False)


def add_search_texts() -> None:
    for table, texts in SEARCHED_TEXTS.items():
        text = " || chr(10) || ".join(texts)
        expression = (
            rf"regexp_replace(lower(replace({text}, '-', '')), '([\u3400-\u9fff])', '\1 ', 'g')"
        )
        op.add_column(
            table,
            sa.Column(
                "search_text", sa.String(), sa.Computed(expression, persisted=True), nullable=False
            ),
        )


def index_search_texts() -> None:
    for name, table, owner_column, condition in (
        ("ix_ledger_entry_dealer_id_id", "ledger_entry", "dealer_id", None),
        ("ix_message_user_id_id", "message", "user_id", None),
        ("ix_order_event_activity", "order_event", "dealer_id", IS_DEALER_ACTIVITY),
        ("ix_process_history_dealer_id_id", "process_history", "dealer_id", None),
        ("ix_sales_order_dealer_id_id", "sales_order", "dealer_id", None),
    ):
        op.drop_index(name)
        op.create_index(
            name,
            table,
            [owner_column, "id"],
            postgresql_include=["search_text"],
            postgresql_where=condition,
        )

    for table in ("customer", "process", "product", "product_registration"):
        op.drop_index(f"ix_{table}_search")
        op.create_index(
            f"ix_{table}_search",
            table,
            [sa.literal_column("search_text").label("key_0")],
            postgresql_using="gin",
            postgresql_ops={"key_0": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        )


def index_prices_and_expiries() -> None:
    op.drop_index("ix_authorisation_valid_to")
    op.create_index(None, "authorisation", ["valid_to", "id"])

    op.drop_index("ix_price_request_product_id_dealer_id_valid_to")
    op.create_index(
        None,
        "price_request",
        ["product_id", "dealer_id", "valid_to"],
        postgresql_include=["kind", "state", "qty", "valid_from", "approved_at", "id"],
    )
    op.drop_index("ix_price_request_state_valid_to")
    op.create_index(None, "price_request", ["state", "valid_to", "id"])
    op.create_index(None, "price_request", ["kind", "id"])
    op.create_index(None, "price_request", ["valid_from"])
    op.create_index(
        "ix_price_request_used_up",
        "price_request",
        ["id"],
        postgresql_where=sa.text("reserved_qty >= qty"),
    )
