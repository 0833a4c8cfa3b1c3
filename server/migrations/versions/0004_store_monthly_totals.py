"""Store monthly totals of sales and billing, and index a dealer's purchases and unpaid invoices."""

import sqlalchemy as sa
from alembic import op

from dealerlane.core.settings import get_settings

revision = "0004"
down_revision = "0003"

SOLD_LINES = """
    FROM sales_order JOIN order_line ON order_id = id
    WHERE status IN ('confirmed', 'changePending', 'shipped', 'completed') AND qty > closed_qty
"""


def upgrade() -> None:
    add_order_columns()
    add_sales_totals()
    add_billing_totals()
    add_open_debt_columns()


def add_order_columns() -> None:
    op.drop_index("ix_sales_order_confirmed_at")
    op.drop_index("ix_sales_order_dealer_id_confirmed_at")
    op.add_column("sales_order", sa.Column("sales_month", sa.String()))
    op.add_column("sales_order", sa.Column("is_returnable", sa.Boolean()))
    op.execute(
        sa.text(
            """
            UPDATE sales_order SET sales_month = to_char(timezone(:zone, confirmed_at), 'YYYY-MM'),
                is_returnable = EXISTS (SELECT FROM order_line WHERE order_id = id AND shipped_qty > returned_qty)
            """
        ).bindparams(zone=get_settings().business_time_zone.key)
    )
    op.alter_column("sales_order", "is_returnable", nullable=False)

    op.add_column("order_line", sa.Column("dealer_id", sa.Uuid()))
    op.execute(
        "UPDATE order_line SET dealer_id = sales_order.dealer_id FROM sales_order WHERE id = order_id"
    )
    op.alter_column("order_line", "dealer_id", nullable=False)
    op.create_index(None, "order_line", ["dealer_id", "product_id", "order_id"])


def add_sales_totals() -> None:
    op.create_table(
        "monthly_sales",
        sa.Column("month", sa.String(), primary_key=True),
        sa.Column("dealer_id", sa.Uuid(), sa.ForeignKey("dealer.id"), primary_key=True),
        sa.Column("amount", sa.Numeric(18, 2), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
    )
    op.execute(
        f"""
        INSERT INTO monthly_sales (month, dealer_id, amount, order_count)
        SELECT sales_month, sales_order.dealer_id, sum((qty - closed_qty) * unit_price), count(DISTINCT id)
        {SOLD_LINES} GROUP BY 1, 2
        """
    )

    op.create_table(
        "monthly_product_sales",
        sa.Column("dealer_id", sa.Uuid(), sa.ForeignKey("dealer.id")),
        sa.Column("month", sa.String()),
        sa.Column("product_id", sa.Uuid(), sa.ForeignKey("product.id")),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("amount", sa.Numeric(18, 2), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "dealer_id", "month", "product_id", postgresql_include=["qty", "amount", "order_count"]
        ),
    )
    op.execute(
        f"""
        INSERT INTO monthly_product_sales (dealer_id, month, product_id, qty, amount, order_count)
        SELECT sales_order.dealer_id, sales_month, product_id, sum(qty - closed_qty),
            sum((qty - closed_qty) * unit_price), count(*)
        {SOLD_LINES} GROUP BY 1, 2, 3
        """
    )


def add_billing_totals() -> None:
    op.create_table(
        "monthly_billing",
        sa.Column("month", sa.String(), primary_key=True),
        sa.Column("dealer_id", sa.Uuid(), sa.ForeignKey("dealer.id"), primary_key=True),
        sa.Column("invoice_count", sa.Integer(), nullable=False),
        sa.Column("invoiced", sa.Numeric(18, 2), nullable=False),
        sa.Column("tax_amount", sa.Numeric(18, 2), nullable=False),
        sa.Column("receipt_count", sa.Integer(), nullable=False),
        sa.Column("received", sa.Numeric(18, 2), nullable=False),
    )
    op.execute(
        """
        INSERT INTO monthly_billing (month, dealer_id, invoice_count, invoiced, tax_amount, receipt_count, received)
        SELECT to_char(document_date, 'YYYY-MM'), dealer_id, sum(invoice_count), sum(invoiced),
            sum(tax_amount), sum(receipt_count), sum(received)
        FROM (
            SELECT document_date, dealer_id, 1, amount, tax_amount, 0, 0 FROM invoice WHERE voided_at IS NULL
            UNION ALL
            SELECT document_date, dealer_id, 0, 0, 0, 1, amount FROM receipt WHERE voided_at IS NULL
        ) AS documents (document_date, dealer_id, invoice_count, invoiced, tax_amount, receipt_count, received)
        GROUP BY 1, 2
        """
    )


def add_open_debt_columns() -> None:
    op.add_column("open_debt", sa.Column("reference_id", sa.Uuid()))
    op.add_column("open_debt", sa.Column("entry_date", sa.Date()))
    op.execute(
        """
        UPDATE open_debt SET reference_id = entry.reference_id, entry_date = entry.entry_date
        FROM ledger_entry AS entry WHERE entry.id = entry_id
        """
    )
    op.alter_column("open_debt", "entry_date", nullable=False)
    op.create_index(None, "open_debt", ["entry_date", "reference_id"])

    op.drop_index("ix_ledger_entry_dealer_id_entry_date_id")
    op.create_index(
        None,
        "ledger_entry",
        ["dealer_id", "entry_date", "id"],
        postgresql_include=["kind", "amount", "due_date", "reference_id", "reversed_entry_id"],
    )
