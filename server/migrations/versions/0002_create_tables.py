"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "partners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "restaurant",
                "supermarket",
                "pharmacy",
                "campus",
                "ecommerce",
                "enterprise",
                name="businesstype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "default_mode",
            sa.Enum(
                "self", "platform", "hybrid", name="deliverymode", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("auto_assign_riders", sa.Boolean(), nullable=False),
        sa.Column("auto_handoff_minutes", sa.Integer(), nullable=True),
        sa.Column("requires_delivery_pin", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column(
            "precision",
            sa.Enum("address", "street", "area", name="precision", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("locality", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_table(
        "signups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=False),
        sa.Column(
            "business_type",
            sa.Enum(
                "restaurant",
                "supermarket",
                "pharmacy",
                "campus",
                "ecommerce",
                "enterprise",
                name="businesstype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signups")),
    )
    op.create_index(op.f("ix_signups_email"), "signups", ["email"], unique=False)
    op.create_table(
        "throttle_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_throttle_counters")),
    )
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "env",
            sa.Enum("test", "live", name="apikeyenv", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "revoked", name="apikeystatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_api_keys_partner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_api_keys_secret_hash")),
    )
    op.create_index(
        op.f("ix_api_keys_partner_id_created_at_id"),
        "api_keys",
        ["partner_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("actor", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "account",
                "integration",
                "api",
                "delivery",
                name="auditcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("target_label", sa.Text(), nullable=True),
        sa.Column(
            "before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "after", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_audit_entries_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_partner_id_actor_at_id"),
        "audit_entries",
        ["partner_id", "actor", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_partner_id_at_id"),
        "audit_entries",
        ["partner_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_partner_id_category_at_id"),
        "audit_entries",
        ["partner_id", "category", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_target_id"), "audit_entries", ["target_id"], unique=False
    )
    op.create_table(
        "delivery_rollups",
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "self", "platform", "hybrid", name="deliverymode", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("app", "api", name="deliverysource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("total_count", sa.Integer(), nullable=False),
        sa.Column("completed_count", sa.Integer(), nullable=False),
        sa.Column("failed_count", sa.Integer(), nullable=False),
        sa.Column("cancelled_count", sa.Integer(), nullable=False),
        sa.Column("on_time_count", sa.Integer(), nullable=False),
        sa.Column("delivery_seconds", sa.BigInteger(), nullable=False),
        sa.Column("spend", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_delivery_rollups_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "partner_id", "day", "mode", "source", name=op.f("pk_delivery_rollups")
        ),
    )
    op.create_table(
        "house_numbers",
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("numeric_part", sa.Integer(), nullable=False),
        sa.Column("number", sa.Text(collation="C"), nullable=False),
        sa.Column("grid_cell", sa.BigInteger(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("locality", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_house_numbers_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "place_id", "numeric_part", "number", "grid_cell", name=op.f("pk_house_numbers")
        ),
    )
    op.create_index(op.f("ix_house_numbers_lat_lng"), "house_numbers", ["lat", "lng"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("chunk_index", sa.Integer(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column(
            "response", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_idempotency_records_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "partner_id", "is_test", "key", "chunk_index", name=op.f("pk_idempotency_records")
        ),
    )
    op.create_index(
        op.f("ix_idempotency_records_expires_at"),
        "idempotency_records",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("serial_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("renewed_period_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("partner_name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "paid", "void", name="invoicestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("overdue_alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_invoices_partner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "partner_id",
            "renewed_period_start",
            name=op.f("uq_invoices_partner_id_renewed_period_start"),
        ),
        sa.UniqueConstraint("serial_number", name=op.f("uq_invoices_serial_number")),
    )
    op.create_index(
        "ix_invoices_open",
        "invoices",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_invoices_partner_id_serial_number"),
        "invoices",
        ["partner_id", "serial_number"],
        unique=False,
    )
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_locations_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
    )
    op.create_index(op.f("ix_locations_partner_id"), "locations", ["partner_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("owner", "dispatcher", "viewer", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "removed", name="memberstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("muted_alert_kinds", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_members_partner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_partner_id"), "members", ["partner_id"], unique=False)
    op.create_index(
        "uq_members_email",
        "members",
        ["email"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=True),
        sa.Column("encrypted_message", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_outgoing_mails_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mails")),
    )
    op.create_index(
        op.f("ix_outgoing_mails_next_attempt_at"),
        "outgoing_mails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "partner_counters",
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("last_change_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_live_reference", sa.BigInteger(), nullable=False),
        sa.Column("next_test_reference", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_partner_counters_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("partner_id", name=op.f("pk_partner_counters")),
    )
    op.create_table(
        "pinned_addresses",
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("address_key", sa.Text(collation="C"), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_pinned_addresses_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("partner_id", "address_key", name=op.f("pk_pinned_addresses")),
    )
    op.create_index(
        op.f("ix_pinned_addresses_address_key"),
        "pinned_addresses",
        ["address_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"address_key": "gin_trgm_ops"},
    )
    op.create_table(
        "place_search_keys",
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"],
            ["places.id"],
            name=op.f("fk_place_search_keys_place_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key", "place_id", name=op.f("pk_place_search_keys")),
    )
    op.create_table(
        "riders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("on_shift", sa.Boolean(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("portal_token_hash", sa.Text(), nullable=True),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lng", sa.Double(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_riders_partner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_riders")),
        sa.UniqueConstraint("portal_token_hash", name=op.f("uq_riders_portal_token_hash")),
    )
    op.create_index(op.f("ix_riders_partner_id"), "riders", ["partner_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan_id",
            sa.Enum(
                "free", "growth", "scale", "enterprise", name="planid", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "next_plan_id",
            sa.Enum(
                "free", "growth", "scale", "enterprise", name="planid", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "trialing",
                "active",
                "past_due",
                "cancelled",
                name="subscriptionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("anchor_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_deliveries", sa.Integer(), nullable=False),
        sa.Column("monthly_delivery_limit", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_subscriptions_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("partner_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_period_end"), "subscriptions", ["period_end"], unique=False
    )
    op.create_table(
        "webhook_endpoints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("events", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("include_test_events", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("encrypted_secret", sa.Text(), nullable=False),
        sa.Column("encrypted_previous_secret", sa.Text(), nullable=True),
        sa.Column("previous_secret_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_failure_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failing_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_webhook_endpoints_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_webhook_endpoints")),
    )
    op.create_index(
        op.f("ix_webhook_endpoints_partner_id_created_at_id"),
        "webhook_endpoints",
        ["partner_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "api_request_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("api_key_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["api_key_id"],
            ["api_keys.id"],
            name=op.f("fk_api_request_logs_api_key_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_api_request_logs_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_request_logs")),
    )
    op.create_index(
        op.f("ix_api_request_logs_partner_id_at_id"),
        "api_request_logs",
        ["partner_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "cash_settlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=True),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("delivery_count", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("expected", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("collected", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("remitted", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("settled_by", sa.Text(), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_cash_settlements_partner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"],
            ["riders.id"],
            name=op.f("fk_cash_settlements_rider_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_settlements")),
    )
    op.create_index(
        op.f("ix_cash_settlements_partner_id_settled_at_id"),
        "cash_settlements",
        ["partner_id", "settled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_settlements_rider_id"), "cash_settlements", ["rider_id"], unique=False
    )
    op.create_table(
        "csv_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("duplicate_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_csv_imports_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_csv_imports_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_csv_imports")),
    )
    op.create_index(op.f("ix_csv_imports_partner_id"), "csv_imports", ["partner_id"], unique=False)
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("app", "api", name="deliverysource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("api_key_id", sa.Uuid(), nullable=True),
        sa.Column("retry_of_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("pickup_label", sa.Text(), nullable=False),
        sa.Column("pickup_address", sa.Text(), nullable=False),
        sa.Column("pickup_lat", sa.Double(), nullable=False),
        sa.Column("pickup_lng", sa.Double(), nullable=False),
        sa.Column("drop_address", sa.Text(), nullable=False),
        sa.Column("drop_lat", sa.Double(), nullable=False),
        sa.Column("drop_lng", sa.Double(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("customer_phone", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("items_note", sa.Text(), nullable=False),
        sa.Column(
            "size",
            sa.Enum("S", "M", "L", name="parcelsize", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("cod_amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("cod_collected", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("cash_settlement_id", sa.Uuid(), nullable=True),
        sa.Column("fee_quoted", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("fee_final", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column(
            "mode",
            sa.Enum(
                "self", "platform", "hybrid", name="deliverymode", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "fulfilled_by",
            sa.Enum("self", "platform", name="fulfilledby", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "created",
                "assigned",
                "picked_up",
                "in_transit",
                "delivered",
                "failed",
                "cancelled",
                name="deliverystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("platform_job_id", sa.Text(), nullable=True),
        sa.Column("dispatch_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tracking_token", sa.Text(), nullable=False),
        sa.Column("pin", sa.Text(), nullable=True),
        sa.Column("pin_attempt_count", sa.Integer(), nullable=False),
        sa.Column("proof_photo_key", sa.Text(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column(
            "fail_reason",
            sa.Enum(
                "customer_unavailable",
                "wrong_address",
                "customer_refused",
                "payment_problem",
                "damaged",
                "other",
                name="failreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("fail_note", sa.Text(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("eta_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("picked_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["riders.id"],
            name=op.f("fk_deliveries_assignee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"],
            ["invoices.id"],
            name=op.f("fk_deliveries_invoice_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_deliveries_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_deliveries_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
        sa.UniqueConstraint("tracking_token", name=op.f("uq_deliveries_tracking_token")),
    )
    op.create_index(
        "ix_deliveries_active",
        "deliveries",
        ["partner_id", "is_test", "eta_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('created', 'assigned', 'picked_up', 'in_transit')"),
    )
    op.create_index(
        "ix_deliveries_active_assignee",
        "deliveries",
        ["assignee_id"],
        unique=False,
        postgresql_where=sa.text(
            "status IN ('created', 'assigned', 'picked_up', 'in_transit') AND NOT is_test"
        ),
    )
    op.create_index(
        "ix_deliveries_assigned",
        "deliveries",
        ["partner_id"],
        unique=False,
        postgresql_where=sa.text(
            "status IN ('created', 'assigned', 'picked_up', 'in_transit') AND NOT is_test AND assignee_id IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_deliveries_cash_settlement",
        "deliveries",
        ["cash_settlement_id", "id"],
        unique=False,
        postgresql_where=sa.text("cash_settlement_id IS NOT NULL"),
    )
    op.create_index(
        "ix_deliveries_created",
        "deliveries",
        ["partner_id", "is_test", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_deliveries_delivered",
        "deliveries",
        ["partner_id", "is_test", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('delivered')"),
    )
    op.create_index(
        "ix_deliveries_failed_cancelled",
        "deliveries",
        ["partner_id", "is_test", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('failed', 'cancelled')"),
    )
    op.create_index(
        "ix_deliveries_invoice",
        "deliveries",
        ["invoice_id", "completed_at"],
        unique=False,
        postgresql_where=sa.text("invoice_id IS NOT NULL"),
    )
    op.create_index(
        "ix_deliveries_mode",
        "deliveries",
        ["partner_id", "is_test", "mode", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_deliveries_retry_of",
        "deliveries",
        ["retry_of_id"],
        unique=False,
        postgresql_where=sa.text("retry_of_id IS NOT NULL"),
    )
    op.create_index(
        "ix_deliveries_search",
        "deliveries",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_deliveries_source",
        "deliveries",
        ["partner_id", "is_test", "source", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_deliveries_unassigned",
        "deliveries",
        ["dispatch_at"],
        unique=False,
        postgresql_where=sa.text(
            "status IN ('created', 'assigned', 'picked_up', 'in_transit') AND NOT is_test AND assignee_id IS NULL"
        ),
    )
    op.create_index(
        "ix_deliveries_uninvoiced",
        "deliveries",
        ["partner_id"],
        unique=False,
        postgresql_include=["fee_final"],
        postgresql_where=sa.text("fee_final > 0 AND invoice_id IS NULL AND NOT is_test"),
    )
    op.create_index(
        "ix_deliveries_unsettled_cash",
        "deliveries",
        ["partner_id", "fulfilled_by", "assignee_id", "id"],
        unique=False,
        postgresql_include=["cod_amount", "cod_collected"],
        postgresql_where=sa.text(
            "status IN ('delivered') AND NOT is_test AND (cod_amount > 0 OR cod_collected > 0) AND cash_settlement_id IS NULL"
        ),
    )
    op.create_index(
        "ix_deliveries_updated", "deliveries", ["partner_id", "is_test", "updated_at"], unique=False
    )
    op.create_index(
        "uq_deliveries_reference", "deliveries", ["partner_id", "is_test", "reference"], unique=True
    )
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "verification",
                "password_reset",
                "invitation",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("signup_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_email_codes_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["signup_id"], ["signups.id"], name=op.f("fk_email_codes_signup_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_email"), "email_codes", ["email"], unique=False)
    op.create_index(op.f("ix_email_codes_member_id"), "email_codes", ["member_id"], unique=False)
    op.create_index(op.f("ix_email_codes_signup_id"), "email_codes", ["signup_id"], unique=False)
    op.create_table(
        "invoice_lines",
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "plan",
                "plan_credit",
                "delivery_fees",
                name="invoicelinekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("period_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id"],
            ["invoices.id"],
            name=op.f("fk_invoice_lines_invoice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("invoice_id", "position", name=op.f("pk_invoice_lines")),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_login_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(
        op.f("ix_login_sessions_member_id"), "login_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "delivery_limit_near",
                "delivery_limit_reached",
                "webhook_disabled",
                "invoice_issued",
                "invoice_overdue",
                "delivery_failed",
                "no_courier",
                "order_cancelled",
                "order_needs_review",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("dedupe_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_notifications_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "member_id", "dedupe_key", name=op.f("uq_notifications_member_id_dedupe_key")
        ),
    )
    op.create_index(
        op.f("ix_notifications_member_id_created_at_id"),
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "store_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("shopify", "woocommerce", name="storeplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "self", "platform", "hybrid", name="deliverymode", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("encrypted_secret", sa.Text(), nullable=True),
        sa.Column("store_host", sa.Text(), nullable=True),
        sa.Column("last_order_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rejected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_store_connections_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_store_connections_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_connections")),
    )
    op.create_index(
        op.f("ix_store_connections_partner_id"), "store_connections", ["partner_id"], unique=False
    )
    op.create_table(
        "webhook_messages",
        sa.Column("endpoint_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("event_type", sa.Text(), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "success",
                "failed",
                "missed",
                name="webhookmessagestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("first_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["endpoint_id"],
            ["webhook_endpoints.id"],
            name=op.f("fk_webhook_messages_endpoint_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("endpoint_id", "event_id", name=op.f("pk_webhook_messages")),
    )
    op.create_index(
        op.f("ix_webhook_messages_created_at"), "webhook_messages", ["created_at"], unique=False
    )
    op.create_index(
        "ix_webhook_messages_due",
        "webhook_messages",
        ["endpoint_id", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        "ix_webhook_messages_undelivered",
        "webhook_messages",
        ["endpoint_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("state != 'success'"),
    )
    op.create_table(
        "job_declines",
        sa.Column("delivery_id", sa.Uuid(), nullable=False),
        sa.Column("courier_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["courier_id"],
            ["riders.id"],
            name=op.f("fk_job_declines_courier_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["delivery_id"],
            ["deliveries.id"],
            name=op.f("fk_job_declines_delivery_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("delivery_id", "courier_id", name=op.f("pk_job_declines")),
    )
    op.create_table(
        "no_courier_alerts",
        sa.Column("delivery_id", sa.Uuid(), nullable=False),
        sa.Column("dispatch_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["delivery_id"],
            ["deliveries.id"],
            name=op.f("fk_no_courier_alerts_delivery_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("delivery_id", "dispatch_at", name=op.f("pk_no_courier_alerts")),
    )
    op.create_table(
        "order_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("store_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("csv_import_id", sa.Uuid(), nullable=True),
        sa.Column("row_number", sa.Integer(), nullable=True),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "self", "platform", "hybrid", name="deliverymode", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column(
            "draft", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("source_issues", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("issues", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "needs_review",
                "imported",
                "skipped",
                "cancelled",
                "dismissed",
                name="orderstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "skip_reason",
            sa.Enum(
                "no_shipping",
                "local_pickup",
                "unpaid",
                "finished",
                "cancelled",
                "not_an_order",
                name="skipreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("delivery_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["store_connections.id"],
            name=op.f("fk_order_imports_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["csv_import_id"],
            ["csv_imports.id"],
            name=op.f("fk_order_imports_csv_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["delivery_id"],
            ["deliveries.id"],
            name=op.f("fk_order_imports_delivery_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_order_imports_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_order_imports_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_imports")),
    )
    op.create_index(
        "ix_order_imports_connection", "order_imports", ["connection_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_order_imports_csv_import_id"), "order_imports", ["csv_import_id"], unique=False
    )
    op.create_index(
        op.f("ix_order_imports_delivery_id"), "order_imports", ["delivery_id"], unique=False
    )
    op.create_index(
        "ix_order_imports_fingerprint", "order_imports", ["partner_id", "fingerprint"], unique=False
    )
    op.create_index("ix_order_imports_partner", "order_imports", ["partner_id", "id"], unique=False)
    op.create_index(
        "ix_order_imports_pending",
        "order_imports",
        ["partner_id", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(
        "ix_order_imports_state", "order_imports", ["partner_id", "state", "id"], unique=False
    )
    op.create_index(
        "uq_order_imports_store", "order_imports", ["connection_id", "external_id"], unique=True
    )
    op.create_table(
        "status_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("delivery_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "created",
                "assigned",
                "picked_up",
                "in_transit",
                "delivered",
                "failed",
                "cancelled",
                name="deliverystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor", sa.Text(), nullable=False),
        sa.Column("assignee_name", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["delivery_id"],
            ["deliveries.id"],
            name=op.f("fk_status_events_delivery_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_events")),
    )
    op.create_index(
        op.f("ix_status_events_delivery_id"), "status_events", ["delivery_id"], unique=False
    )
    op.create_table(
        "store_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["store_connections.id"],
            name=op.f("fk_store_events_connection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_events")),
    )
    op.create_index(
        op.f("ix_store_events_connection_id"), "store_events", ["connection_id"], unique=False
    )
    op.create_index(
        "ix_store_events_due",
        "store_events",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_store_events_received_at"), "store_events", ["received_at"], unique=False
    )
    op.create_table(
        "webhook_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("endpoint_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("success", "failed", name="webhookattemptstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "http_status",
                "timeout",
                "dns",
                "tls",
                "connection",
                "forbidden_destination",
                name="webhookfailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("status_code", sa.Integer(), nullable=True),
        sa.Column("response_excerpt", sa.Text(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("next_retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["endpoint_id", "event_id"],
            ["webhook_messages.endpoint_id", "webhook_messages.event_id"],
            name=op.f("fk_webhook_attempts_endpoint_id_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_webhook_attempts")),
    )
    op.create_index(
        op.f("ix_webhook_attempts_endpoint_id_at_id"),
        "webhook_attempts",
        ["endpoint_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_webhook_attempts_endpoint_id_state_at_id"),
        "webhook_attempts",
        ["endpoint_id", "state", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_webhook_attempts_event_id"), "webhook_attempts", ["event_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("webhook_attempts")
    op.drop_table("store_events")
    op.drop_table("status_events")
    op.drop_table("order_imports")
    op.drop_table("no_courier_alerts")
    op.drop_table("job_declines")
    op.drop_table("webhook_messages")
    op.drop_table("store_connections")
    op.drop_table("notifications")
    op.drop_table("login_sessions")
    op.drop_table("invoice_lines")
    op.drop_table("email_codes")
    op.drop_table("deliveries")
    op.drop_table("csv_imports")
    op.drop_table("cash_settlements")
    op.drop_table("api_request_logs")
    op.drop_table("webhook_endpoints")
    op.drop_table("subscriptions")
    op.drop_table("riders")
    op.drop_table("place_search_keys")
    op.drop_table("pinned_addresses")
    op.drop_table("partner_counters")
    op.drop_table("outgoing_mails")
    op.drop_table("members")
    op.drop_table("locations")
    op.drop_table("invoices")
    op.drop_table("idempotency_records")
    op.drop_table("house_numbers")
    op.drop_table("delivery_rollups")
    op.drop_table("audit_entries")
    op.drop_table("api_keys")
    op.drop_table("throttle_counters")
    op.drop_table("signups")
    op.drop_table("places")
    op.drop_table("partners")
