"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE order_number_sequence")
    op.execute("CREATE SEQUENCE return_number_sequence")
    op.execute("CREATE SEQUENCE shipment_number_sequence")
    op.create_table(
        "crm_department",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("manager_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("parent_id <> id", name=op.f("ck_crm_department_parent")),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["crm_department.id"], name=op.f("fk_crm_department_parent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_crm_department")),
    )
    op.create_index(
        "uq_crm_department_code",
        "crm_department",
        [sa.literal_column("replace(code, '-', '')")],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "idempotency_key",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("body_hash", sa.LargeBinary(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_idempotency_key")),
    )
    op.create_index(
        op.f("ix_idempotency_key_expires_at"), "idempotency_key", ["expires_at"], unique=False
    )
    op.create_table(
        "product_line",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product_line")),
    )
    op.create_index(
        "uq_product_line_name",
        "product_line",
        [sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counter")),
    )
    op.create_index(
        op.f("ix_rate_limit_counter_expires_at"), "rate_limit_counter", ["expires_at"], unique=False
    )
    op.create_table(
        "role",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("permissions", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_role")),
    )
    op.create_index(
        "uq_role_name",
        "role",
        [sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "department",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("crm_dept_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("parent_id <> id", name=op.f("ck_department_parent")),
        sa.ForeignKeyConstraint(
            ["crm_dept_id"], ["crm_department.id"], name=op.f("fk_department_crm_dept_id")
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["department.id"], name=op.f("fk_department_parent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_department")),
    )
    op.create_index(
        "uq_department_name",
        "department",
        ["parent_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=None,
    )
    op.create_index(
        "uq_department_root_name",
        "department",
        [sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.create_table(
        "product",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("product_line_id", sa.Uuid(), nullable=False),
        sa.Column("list_price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.CheckConstraint("list_price > 0", name=op.f("ck_product_list_price")),
        sa.ForeignKeyConstraint(
            ["product_line_id"], ["product_line.id"], name=op.f("fk_product_product_line_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product")),
    )
    op.create_index(op.f("ix_product_name_id"), "product", ["name", "id"], unique=False)
    op.create_index(
        op.f("ix_product_product_line_id"), "product", ["product_line_id"], unique=False
    )
    op.create_index(
        "ix_product_search",
        "product",
        [
            sa.literal_column("name").label("key_0"),
            sa.literal_column("replace(code, '-', '')").label("key_1"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops", "key_1": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "uq_product_code",
        "product",
        [sa.literal_column("replace(code, '-', '')")],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "app_user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("mobile", sa.String(), nullable=False),
        sa.Column("side", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("password_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dept_id", sa.Uuid(), nullable=True),
        sa.Column("crm_dept_id", sa.Uuid(), nullable=True),
        sa.Column("dealer_id", sa.Uuid(), nullable=True),
        sa.Column("superior_id", sa.Uuid(), nullable=True),
        sa.Column("approved_by_id", sa.Uuid(), nullable=True),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.CheckConstraint(
            "(side = 'dealer') = (dealer_id IS NOT NULL)", name=op.f("ck_app_user_dealer")
        ),
        sa.CheckConstraint("superior_id <> id", name=op.f("ck_app_user_superior")),
        sa.ForeignKeyConstraint(
            ["approved_by_id"], ["app_user.id"], name=op.f("fk_app_user_approved_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["crm_dept_id"], ["crm_department.id"], name=op.f("fk_app_user_crm_dept_id")
        ),
        sa.ForeignKeyConstraint(["dept_id"], ["department.id"], name=op.f("fk_app_user_dept_id")),
        sa.ForeignKeyConstraint(
            ["superior_id"], ["app_user.id"], name=op.f("fk_app_user_superior_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_user")),
    )
    op.create_index(
        op.f("ix_app_user_crm_dept_id_dept_id"),
        "app_user",
        ["crm_dept_id", "dept_id"],
        unique=False,
    )
    op.create_index(op.f("ix_app_user_dealer_id"), "app_user", ["dealer_id"], unique=False)
    op.create_index(op.f("ix_app_user_name_id"), "app_user", ["name", "id"], unique=False)
    op.create_index(
        "ix_app_user_search",
        "app_user",
        [sa.literal_column("name").label("key_0")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_app_user_side"), "app_user", ["side"], unique=False)
    op.create_index(
        "uq_app_user_account",
        "app_user",
        [sa.literal_column("replace(account, '-', '')")],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "dealer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("tax_id", sa.String(), nullable=False),
        sa.Column("region", sa.String(), nullable=False),
        sa.Column("contact_name", sa.String(), nullable=False),
        sa.Column("contact_phone", sa.String(), nullable=False),
        sa.Column("addresses", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("suspension_reason", sa.String(), nullable=True),
        sa.Column("last_order_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("credit_limit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("term_days", sa.Integer(), nullable=False),
        sa.Column("outstanding", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("ledger_balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("ledger_open_from", sa.Date(), nullable=True),
        sa.CheckConstraint("credit_limit >= 0", name=op.f("ck_dealer_credit_limit")),
        sa.CheckConstraint(
            "outstanding >= ledger_balance", name=op.f("ck_dealer_uninvoiced_amount")
        ),
        sa.CheckConstraint("term_days BETWEEN 0 AND 180", name=op.f("ck_dealer_term_days")),
        sa.ForeignKeyConstraint(["owner_id"], ["app_user.id"], name=op.f("fk_dealer_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dealer")),
    )
    op.create_index(op.f("ix_dealer_name_id"), "dealer", ["name", "id"], unique=False)
    op.create_index(op.f("ix_dealer_owner_id"), "dealer", ["owner_id"], unique=False)
    op.create_index(
        "ix_dealer_search",
        "dealer",
        [
            sa.literal_column("name").label("key_0"),
            sa.literal_column("contact_name").label("key_1"),
            sa.literal_column("replace(tax_id, '-', '')").label("key_2"),
            sa.literal_column("replace(contact_phone, '-', '')").label("key_3"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={
            "key_0": "gin_trgm_ops",
            "key_1": "gin_trgm_ops",
            "key_2": "gin_trgm_ops",
            "key_3": "gin_trgm_ops",
        },
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index("uq_dealer_tax_id", "dealer", ["tax_id"], unique=True, postgresql_where=None)
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("record_type", sa.String(32), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_message_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
    )
    op.create_index(
        "ix_message_unread",
        "message",
        ["user_id", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(op.f("ix_message_user_id_id"), "message", ["user_id", "id"], unique=False)
    op.create_table(
        "return_photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg_content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["app_user.id"], name=op.f("fk_return_photo_uploader_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_return_photo")),
    )
    op.create_table(
        "user_application",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("company", sa.String(), nullable=False),
        sa.Column("mobile", sa.String(), nullable=False),
        sa.Column("side", sa.String(32), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("handled_by", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("issued_password_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state = 'approved') = (user_id IS NOT NULL)", name=op.f("ck_user_application_user")
        ),
        sa.CheckConstraint("side <> 'admin'", name=op.f("ck_user_application_side")),
        sa.ForeignKeyConstraint(
            ["handled_by"], ["app_user.id"], name=op.f("fk_user_application_handled_by")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_user_application_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_application")),
    )
    op.create_index(
        op.f("ix_user_application_state_id"), "user_application", ["state", "id"], unique=False
    )
    op.create_index(
        "uq_user_application_pending_mobile",
        "user_application",
        ["mobile"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "user_role",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["role_id"], ["role.id"], name=op.f("fk_user_role_role_id")),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_user_role_user_id")),
        sa.PrimaryKeyConstraint("user_id", "role_id", name=op.f("pk_user_role")),
    )
    op.create_index(op.f("ix_user_role_role_id"), "user_role", ["role_id"], unique=False)
    op.create_table(
        "user_session",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idle_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_user_session_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_user_session")),
    )
    op.create_index(
        op.f("ix_user_session_expires_at"), "user_session", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "authorisation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("product_line_id", sa.Uuid(), nullable=False),
        sa.Column("region", sa.String(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealer.id"], name=op.f("fk_authorisation_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_line_id"], ["product_line.id"], name=op.f("fk_authorisation_product_line_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorisation")),
    )
    op.create_index(
        op.f("ix_authorisation_dealer_id_valid_to"),
        "authorisation",
        ["dealer_id", "valid_to"],
        unique=False,
    )
    op.create_index(op.f("ix_authorisation_valid_to"), "authorisation", ["valid_to"], unique=False)
    op.create_index(
        "uq_authorisation_line",
        "authorisation",
        ["dealer_id", "product_line_id"],
        unique=True,
        postgresql_where=sa.text("revoked_at IS NULL"),
    )
    op.create_table(
        "customer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("tax_id", sa.String(), nullable=False),
        sa.Column("region", sa.String(), nullable=False),
        sa.Column("industry", sa.String(), nullable=False),
        sa.Column("contact", sa.String(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=True),
        sa.Column("state", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealer.id"], name=op.f("fk_customer_dealer_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["app_user.id"], name=op.f("fk_customer_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer")),
    )
    op.create_index(op.f("ix_customer_dealer_id"), "customer", ["dealer_id"], unique=False)
    op.create_index(op.f("ix_customer_name_id"), "customer", ["name", "id"], unique=False)
    op.create_index(op.f("ix_customer_owner_id"), "customer", ["owner_id"], unique=False)
    op.create_index(
        "ix_customer_search",
        "customer",
        [
            sa.literal_column("name").label("key_0"),
            sa.literal_column("contact").label("key_1"),
            sa.literal_column("region").label("key_2"),
            sa.literal_column("replace(tax_id, '-', '')").label("key_3"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={
            "key_0": "gin_trgm_ops",
            "key_1": "gin_trgm_ops",
            "key_2": "gin_trgm_ops",
            "key_3": "gin_trgm_ops",
        },
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "uq_customer_tax_id", "customer", ["tax_id"], unique=True, postgresql_where=None
    )
    op.create_table(
        "dealer_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealer.id"], name=op.f("fk_dealer_event_dealer_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_dealer_event_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dealer_event")),
    )
    op.create_index(
        op.f("ix_dealer_event_dealer_id_id"), "dealer_event", ["dealer_id", "id"], unique=False
    )
    op.create_table(
        "ledger_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("entry_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("reference_id", sa.Uuid(), nullable=True),
        sa.Column("reference_number", sa.String(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("reversed_entry_id", sa.Uuid(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["app_user.id"], name=op.f("fk_ledger_entry_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealer.id"], name=op.f("fk_ledger_entry_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_entry_id"],
            ["ledger_entry.id"],
            name=op.f("fk_ledger_entry_reversed_entry_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entry")),
    )
    op.create_index(
        op.f("ix_ledger_entry_dealer_id_entry_date_id"),
        "ledger_entry",
        ["dealer_id", "entry_date", "id"],
        unique=False,
        postgresql_include=["kind", "amount", "due_date", "reversed_entry_id"],
    )
    op.create_index(
        op.f("ix_ledger_entry_dealer_id_id"), "ledger_entry", ["dealer_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_ledger_entry_entry_date_id"), "ledger_entry", ["entry_date", "id"], unique=False
    )
    op.create_index(
        "ix_ledger_entry_search",
        "ledger_entry",
        [sa.literal_column("replace(reference_number, '-', '')").label("key_0")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "uq_ledger_entry_reversal",
        "ledger_entry",
        ["reversed_entry_id"],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "process",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=True),
        sa.Column("initiator_id", sa.Uuid(), nullable=True),
        sa.Column("current_reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("is_dealer_initiated", sa.Boolean(), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint("current_reviewer_id <> initiator_id", name=op.f("ck_process_reviewer")),
        sa.ForeignKeyConstraint(
            ["current_reviewer_id"], ["app_user.id"], name=op.f("fk_process_current_reviewer_id")
        ),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealer.id"], name=op.f("fk_process_dealer_id")),
        sa.ForeignKeyConstraint(
            ["initiator_id"], ["app_user.id"], name=op.f("fk_process_initiator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_process")),
    )
    op.create_index(
        op.f("ix_process_current_reviewer_id"), "process", ["current_reviewer_id"], unique=False
    )
    op.create_index(op.f("ix_process_dealer_id_id"), "process", ["dealer_id", "id"], unique=False)
    op.create_index(
        op.f("ix_process_initiator_id_id"), "process", ["initiator_id", "id"], unique=False
    )
    op.create_index(
        "ix_process_pending_reviewer",
        "process",
        ["current_reviewer_id", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(op.f("ix_process_ref_id"), "process", ["ref_id"], unique=False)
    op.create_index(
        "ix_process_search",
        "process",
        [
            sa.literal_column("subject").label("key_0"),
            sa.literal_column("replace(subject, '-', '')").label("key_1"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops", "key_1": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_process_state_id"), "process", ["state", "id"], unique=False)
    op.create_index(op.f("ix_process_type_id"), "process", ["type", "id"], unique=False)
    op.create_index(
        "uq_process_pending_ref",
        "process",
        ["ref_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "product_exclusion",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealer.id"], name=op.f("fk_product_exclusion_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["product.id"], name=op.f("fk_product_exclusion_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product_exclusion")),
    )
    op.create_index(
        "uq_product_exclusion",
        "product_exclusion",
        ["dealer_id", "product_id"],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "statement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.String(), nullable=False),
        sa.Column("opening", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("debits", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("credits", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("closing", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("issued_by_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "closing = opening + debits - credits", name=op.f("ck_statement_closing")
        ),
        sa.CheckConstraint("debits >= 0 AND credits >= 0", name=op.f("ck_statement_turnover")),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealer.id"], name=op.f("fk_statement_dealer_id")),
        sa.ForeignKeyConstraint(
            ["issued_by_id"], ["app_user.id"], name=op.f("fk_statement_issued_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statement")),
    )
    op.create_index(op.f("ix_statement_month_id"), "statement", ["month", "id"], unique=False)
    op.create_index(
        op.f("ix_statement_state_month_id"), "statement", ["state", "month", "id"], unique=False
    )
    op.create_index(
        "uq_statement_month",
        "statement",
        ["dealer_id", "month"],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "contract",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("contract_number", sa.String(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("payment_clause", sa.String(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_contract_amount")),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealer.id"], name=op.f("fk_contract_dealer_id")),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_contract_process_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract")),
        sa.UniqueConstraint("process_id", name=op.f("uq_contract_process_id")),
    )
    op.create_index(op.f("ix_contract_dealer_id_id"), "contract", ["dealer_id", "id"], unique=False)
    op.create_index(
        "ix_contract_search",
        "contract",
        [sa.literal_column("replace(contract_number, '-', '')").label("key_0")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_contract_state_id"), "contract", ["state", "id"], unique=False)
    op.create_index(
        "uq_contract_number",
        "contract",
        [sa.literal_column("replace(contract_number, '-', '')")],
        unique=True,
        postgresql_where=sa.text("state IN ('pending', 'approved')"),
    )
    op.create_table(
        "customer_snapshot",
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("previous_state", sa.String(32), nullable=False),
        sa.Column("customer", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("registration", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customer.id"],
            name=op.f("fk_customer_snapshot_customer_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_customer_snapshot_process_id")
        ),
        sa.PrimaryKeyConstraint("process_id", name=op.f("pk_customer_snapshot")),
    )
    op.create_index(
        op.f("ix_customer_snapshot_customer_id"), "customer_snapshot", ["customer_id"], unique=False
    )
    op.create_table(
        "invoice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("document_number", sa.String(), nullable=False),
        sa.Column("document_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("ledger_entry_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("tax_amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.CheckConstraint(
            "(voided_at IS NULL) = (voided_by_id IS NULL)", name=op.f("ck_invoice_voided")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_invoice_amount")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["app_user.id"], name=op.f("fk_invoice_created_by_id")
        ),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealer.id"], name=op.f("fk_invoice_dealer_id")),
        sa.ForeignKeyConstraint(
            ["ledger_entry_id"], ["ledger_entry.id"], name=op.f("fk_invoice_ledger_entry_id")
        ),
        sa.ForeignKeyConstraint(
            ["voided_by_id"], ["app_user.id"], name=op.f("fk_invoice_voided_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice")),
        sa.UniqueConstraint("ledger_entry_id", name=op.f("uq_invoice_ledger_entry_id")),
    )
    op.create_index(
        op.f("ix_invoice_dealer_id_document_date_id"),
        "invoice",
        ["dealer_id", "document_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoice_document_date_id"), "invoice", ["document_date", "id"], unique=False
    )
    op.create_index(
        "ix_invoice_search",
        "invoice",
        [sa.literal_column("replace(document_number, '-', '')").label("key_0")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "uq_invoice_number",
        "invoice",
        [sa.literal_column("replace(document_number, '-', '')")],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "open_debt",
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealer.id"], name=op.f("fk_open_debt_dealer_id")),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["ledger_entry.id"], name=op.f("fk_open_debt_entry_id")
        ),
        sa.PrimaryKeyConstraint("entry_id", name=op.f("pk_open_debt")),
    )
    op.create_index(
        op.f("ix_open_debt_dealer_id_due_date"),
        "open_debt",
        ["dealer_id", "due_date"],
        unique=False,
        postgresql_include=["amount"],
    )
    op.create_table(
        "price_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("list_price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("reserved_qty", sa.Integer(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("is_dealer_initiated", sa.Boolean(), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_by_id", sa.Uuid(), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_by_id", sa.Uuid(), nullable=True),
        sa.Column("revocation_reason", sa.String(), nullable=True),
        sa.CheckConstraint(
            "kind <> 'special' OR price <= list_price", name=op.f("ck_price_request_special_price")
        ),
        sa.CheckConstraint("price > 0", name=op.f("ck_price_request_price")),
        sa.CheckConstraint("reserved_qty BETWEEN 0 AND qty", name=op.f("ck_price_request_quota")),
        sa.CheckConstraint("valid_to >= valid_from", name=op.f("ck_price_request_validity")),
        sa.ForeignKeyConstraint(
            ["approved_by_id"], ["app_user.id"], name=op.f("fk_price_request_approved_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealer.id"], name=op.f("fk_price_request_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_price_request_process_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["product.id"], name=op.f("fk_price_request_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["revoked_by_id"], ["app_user.id"], name=op.f("fk_price_request_revoked_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_request")),
    )
    op.create_index(
        op.f("ix_price_request_dealer_id_id"), "price_request", ["dealer_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_price_request_dealer_id_valid_to"),
        "price_request",
        ["dealer_id", "valid_to"],
        unique=False,
    )
    op.create_index(
        op.f("ix_price_request_product_id_dealer_id_valid_to"),
        "price_request",
        ["product_id", "dealer_id", "valid_to"],
        unique=False,
    )
    op.create_index(
        op.f("ix_price_request_state_valid_to"),
        "price_request",
        ["state", "valid_to"],
        unique=False,
    )
    op.create_table(
        "process_history",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_process_history_process_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_process_history_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_process_history")),
    )
    op.create_index(
        op.f("ix_process_history_dealer_id_id"),
        "process_history",
        ["dealer_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_process_history_process_id"), "process_history", ["process_id"], unique=False
    )
    op.create_index(
        op.f("ix_process_history_user_id_action"),
        "process_history",
        ["user_id", "action"],
        unique=False,
    )
    op.create_index(
        op.f("ix_process_history_user_id_process_id"),
        "process_history",
        ["user_id", "process_id"],
        unique=False,
        postgresql_include=["action"],
    )
    op.create_table(
        "product_registration",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("project_name", sa.String(), nullable=False),
        sa.Column("qty_per_year", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "qty_per_year BETWEEN 1 AND 999999", name=op.f("ck_product_registration_qty_per_year")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customer.id"],
            name=op.f("fk_product_registration_customer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_product_registration_process_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["product.id"], name=op.f("fk_product_registration_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product_registration")),
    )
    op.create_index(
        op.f("ix_product_registration_customer_id_id"),
        "product_registration",
        ["customer_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_product_registration_product_id"),
        "product_registration",
        ["product_id"],
        unique=False,
    )
    op.create_index(
        "ix_product_registration_search",
        "product_registration",
        [sa.literal_column("project_name").label("key_0")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_product_registration_state_id"),
        "product_registration",
        ["state", "id"],
        unique=False,
    )
    op.create_index(
        "uq_product_registration_first",
        "product_registration",
        ["customer_id", "product_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'first' AND state <> 'rejected'"),
    )
    op.create_table(
        "receipt",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("document_number", sa.String(), nullable=False),
        sa.Column("document_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("ledger_entry_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=False),
        sa.Column("method", sa.String(32), nullable=False),
        sa.CheckConstraint(
            "(voided_at IS NULL) = (voided_by_id IS NULL)", name=op.f("ck_receipt_voided")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_receipt_amount")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["app_user.id"], name=op.f("fk_receipt_created_by_id")
        ),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealer.id"], name=op.f("fk_receipt_dealer_id")),
        sa.ForeignKeyConstraint(
            ["ledger_entry_id"], ["ledger_entry.id"], name=op.f("fk_receipt_ledger_entry_id")
        ),
        sa.ForeignKeyConstraint(
            ["voided_by_id"], ["app_user.id"], name=op.f("fk_receipt_voided_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipt")),
        sa.UniqueConstraint("ledger_entry_id", name=op.f("uq_receipt_ledger_entry_id")),
    )
    op.create_index(
        op.f("ix_receipt_dealer_id_document_date_id"),
        "receipt",
        ["dealer_id", "document_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_receipt_document_date_id"), "receipt", ["document_date", "id"], unique=False
    )
    op.create_index(
        "ix_receipt_search",
        "receipt",
        [sa.literal_column("replace(document_number, '-', '')").label("key_0")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "uq_receipt_number",
        "receipt",
        [sa.literal_column("replace(document_number, '-', '')")],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "statement_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("statement_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["statement_id"], ["statement.id"], name=op.f("fk_statement_event_statement_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_statement_event_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statement_event")),
    )
    op.create_index(
        op.f("ix_statement_event_statement_id"), "statement_event", ["statement_id"], unique=False
    )
    op.create_table(
        "term_change",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("old_term_days", sa.Integer(), nullable=False),
        sa.Column("old_credit_limit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("term_days", sa.Integer(), nullable=False),
        sa.Column("credit_limit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.CheckConstraint("credit_limit >= 0", name=op.f("ck_term_change_credit_limit")),
        sa.CheckConstraint("term_days BETWEEN 0 AND 180", name=op.f("ck_term_change_term_days")),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealer.id"], name=op.f("fk_term_change_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_term_change_process_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_term_change")),
        sa.UniqueConstraint("process_id", name=op.f("uq_term_change_process_id")),
    )
    op.create_index(
        op.f("ix_term_change_dealer_id_id"), "term_change", ["dealer_id", "id"], unique=False
    )
    op.create_table(
        "user_customer",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customer.id"],
            name=op.f("fk_user_customer_customer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_user_customer_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "customer_id", name=op.f("pk_user_customer")),
    )
    op.create_table(
        "sales_order",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_number", sa.String(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("delivery_address", sa.String(), nullable=False),
        sa.Column("requested_date", sa.Date(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("process_id", sa.Uuid(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("first_product_name", sa.String(), nullable=False),
        sa.Column("is_partly_shipped", sa.Boolean(), nullable=False),
        sa.CheckConstraint("total > 0", name=op.f("ck_sales_order_total")),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contract.id"], name=op.f("fk_sales_order_contract_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customer.id"], name=op.f("fk_sales_order_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealer.id"], name=op.f("fk_sales_order_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_sales_order_process_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_order")),
    )
    op.create_index(
        op.f("ix_sales_order_confirmed_at"),
        "sales_order",
        ["confirmed_at"],
        unique=False,
        postgresql_include=["status", "total"],
    )
    op.create_index(
        op.f("ix_sales_order_customer_id"), "sales_order", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_sales_order_dealer_id_confirmed_at"),
        "sales_order",
        ["dealer_id", "confirmed_at"],
        unique=False,
        postgresql_include=["status", "total", "id"],
    )
    op.create_index(
        op.f("ix_sales_order_dealer_id_id"), "sales_order", ["dealer_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_sales_order_dealer_id_status_id"),
        "sales_order",
        ["dealer_id", "status", "id"],
        unique=False,
    )
    op.create_index(
        "ix_sales_order_search",
        "sales_order",
        [sa.literal_column("replace(order_number, '-', '')").label("key_0")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_sales_order_status_id"), "sales_order", ["status", "id"], unique=False)
    op.create_index(
        "ix_sales_order_to_ship",
        "sales_order",
        ["requested_date", "id"],
        unique=False,
        postgresql_where=sa.text(
            "(sales_order.status IN ('confirmed', 'changePending') OR sales_order.is_partly_shipped)"
        ),
    )
    op.create_index(
        "uq_sales_order_number", "sales_order", ["order_number"], unique=True, postgresql_where=None
    )
    op.create_table(
        "contract_order",
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contract.id"], name=op.f("fk_contract_order_contract_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["sales_order.id"], name=op.f("fk_contract_order_order_id")
        ),
        sa.PrimaryKeyConstraint("contract_id", "order_id", name=op.f("pk_contract_order")),
    )
    op.create_table(
        "order_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["order_id"], ["sales_order.id"], name=op.f("fk_order_event_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_order_event_process_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_order_event_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_event")),
    )
    op.create_index(
        "ix_order_event_activity",
        "order_event",
        ["dealer_id", "id"],
        unique=False,
        postgresql_where=sa.text(
            "(order_event.kind IN ('submitted', 'remainderClosed', 'cancelled') OR order_event.kind = 'confirmed' AND order_event.process_id IS NOT NULL)"
        ),
    )
    op.create_index(op.f("ix_order_event_order_id"), "order_event", ["order_id"], unique=False)
    op.create_table(
        "order_line",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("list_price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("price_source", sa.String(32), nullable=False),
        sa.Column("price_request_id", sa.Uuid(), nullable=True),
        sa.Column("minimum_qty", sa.Integer(), nullable=False),
        sa.Column("shipped_qty", sa.Integer(), nullable=False),
        sa.Column("delivered_qty", sa.Integer(), nullable=False),
        sa.Column("closed_qty", sa.Integer(), nullable=False),
        sa.Column("returned_qty", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "closed_qty BETWEEN 0 AND qty - shipped_qty", name=op.f("ck_order_line_closed_qty")
        ),
        sa.CheckConstraint(
            "delivered_qty BETWEEN 0 AND shipped_qty", name=op.f("ck_order_line_delivered_qty")
        ),
        sa.CheckConstraint("qty BETWEEN 1 AND 999999", name=op.f("ck_order_line_qty")),
        sa.CheckConstraint(
            "returned_qty BETWEEN 0 AND shipped_qty", name=op.f("ck_order_line_returned_qty")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["sales_order.id"], name=op.f("fk_order_line_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["price_request_id"], ["price_request.id"], name=op.f("fk_order_line_price_request_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["product.id"], name=op.f("fk_order_line_product_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "product_id", name=op.f("pk_order_line")),
    )
    op.create_index(
        op.f("ix_order_line_price_request_id"),
        "order_line",
        ["price_request_id"],
        unique=False,
        postgresql_where=sa.text("price_request_id IS NOT NULL"),
    )
    op.create_table(
        "order_revision",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("old_lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealer.id"], name=op.f("fk_order_revision_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["sales_order.id"], name=op.f("fk_order_revision_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_order_revision_process_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_revision")),
        sa.UniqueConstraint("process_id", name=op.f("uq_order_revision_process_id")),
    )
    op.create_index(
        op.f("ix_order_revision_order_id"), "order_revision", ["order_id"], unique=False
    )
    op.create_table(
        "sales_return",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("return_number", sa.String(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("order_number", sa.String(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("received_qty", sa.Integer(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.Column("closing_note", sa.String(), nullable=False),
        sa.CheckConstraint(
            "(state = 'credited') = (received_qty IS NOT NULL)",
            name=op.f("ck_sales_return_credited"),
        ),
        sa.CheckConstraint("qty BETWEEN 1 AND 999999", name=op.f("ck_sales_return_qty")),
        sa.CheckConstraint(
            "received_qty BETWEEN 1 AND qty", name=op.f("ck_sales_return_received_qty")
        ),
        sa.ForeignKeyConstraint(
            ["closed_by_id"], ["app_user.id"], name=op.f("fk_sales_return_closed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealer.id"], name=op.f("fk_sales_return_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["sales_order.id"], name=op.f("fk_sales_return_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["return_photo.id"], name=op.f("fk_sales_return_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["process_id"], ["process.id"], name=op.f("fk_sales_return_process_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["product.id"], name=op.f("fk_sales_return_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_return")),
        sa.UniqueConstraint("process_id", name=op.f("uq_sales_return_process_id")),
    )
    op.create_index(
        op.f("ix_sales_return_dealer_id_id"), "sales_return", ["dealer_id", "id"], unique=False
    )
    op.create_index(op.f("ix_sales_return_order_id"), "sales_return", ["order_id"], unique=False)
    op.create_index(op.f("ix_sales_return_photo_id"), "sales_return", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_sales_return_product_id"), "sales_return", ["product_id"], unique=False
    )
    op.create_index(
        "ix_sales_return_search",
        "sales_return",
        [
            sa.literal_column("replace(return_number, '-', '')").label("key_0"),
            sa.literal_column("replace(order_number, '-', '')").label("key_1"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops", "key_1": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_sales_return_state_id"), "sales_return", ["state", "id"], unique=False)
    op.create_index(
        "uq_sales_return_number",
        "sales_return",
        ["return_number"],
        unique=True,
        postgresql_where=None,
    )
    op.create_table(
        "shipment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shipment_number", sa.String(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("carrier", sa.String(), nullable=False),
        sa.Column("tracking_number", sa.String(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("order_number", sa.String(), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("first_product_name", sa.String(), nullable=False),
        sa.CheckConstraint(
            "(status = 'delivered') = (delivered_at IS NOT NULL)",
            name=op.f("ck_shipment_delivered_at"),
        ),
        sa.CheckConstraint(
            "(status = 'voided') = (voided_at IS NOT NULL)", name=op.f("ck_shipment_voided_at")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_shipment_amount")),
        sa.CheckConstraint(
            "voided_at IS NULL OR invoice_id IS NULL", name=op.f("ck_shipment_voided_invoice")
        ),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealer.id"], name=op.f("fk_shipment_dealer_id")),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoice.id"], name=op.f("fk_shipment_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["sales_order.id"], name=op.f("fk_shipment_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipment")),
    )
    op.create_index(op.f("ix_shipment_dealer_id_id"), "shipment", ["dealer_id", "id"], unique=False)
    op.create_index(
        op.f("ix_shipment_dealer_id_status_id"),
        "shipment",
        ["dealer_id", "status", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_shipment_order_id"), "shipment", ["order_id"], unique=False)
    op.create_index(
        "ix_shipment_search",
        "shipment",
        [
            sa.literal_column("replace(shipment_number, '-', '')").label("key_0"),
            sa.literal_column("replace(order_number, '-', '')").label("key_1"),
            sa.literal_column("replace(tracking_number, '-', '')").label("key_2"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key_0": "gin_trgm_ops", "key_1": "gin_trgm_ops", "key_2": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_shipment_status_id"), "shipment", ["status", "id"], unique=False)
    op.create_index(
        "ix_shipment_uninvoiced",
        "shipment",
        ["dealer_id", "id"],
        unique=False,
        postgresql_where=sa.text("invoice_id IS NULL AND voided_at IS NULL"),
    )
    op.create_index(
        "uq_shipment_number", "shipment", ["shipment_number"], unique=True, postgresql_where=None
    )
    op.create_table(
        "invoice_shipment",
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("shipment_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoice.id"], name=op.f("fk_invoice_shipment_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["shipment_id"], ["shipment.id"], name=op.f("fk_invoice_shipment_shipment_id")
        ),
        sa.PrimaryKeyConstraint("invoice_id", "shipment_id", name=op.f("pk_invoice_shipment")),
    )
    op.create_table(
        "logistics_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shipment_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shipment_id"], ["shipment.id"], name=op.f("fk_logistics_event_shipment_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_logistics_event_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logistics_event")),
    )
    op.create_index(
        op.f("ix_logistics_event_shipment_id"), "logistics_event", ["shipment_id"], unique=False
    )
    op.create_table(
        "shipment_line",
        sa.Column("shipment_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_shipment_line_qty")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["product.id"], name=op.f("fk_shipment_line_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["shipment_id"], ["shipment.id"], name=op.f("fk_shipment_line_shipment_id")
        ),
        sa.PrimaryKeyConstraint("shipment_id", "product_id", name=op.f("pk_shipment_line")),
    )
    op.create_foreign_key(
        op.f("fk_app_user_dealer_id"), "app_user", "dealer", ["dealer_id"], ["id"]
    )
    op.create_foreign_key(
        op.f("fk_crm_department_manager_id"), "crm_department", "app_user", ["manager_id"], ["id"]
    )
