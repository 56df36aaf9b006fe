"""Add project records and teams"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("id_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id_hash", name=op.f("pk_deleted_accounts")),
    )
    op.create_table(
        "preview_tasks",
        sa.Column("revision_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("revision_id", name=op.f("pk_preview_tasks")),
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_invitations_studio_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_index(
        op.f("ix_invitations_studio_id_change_sequence"),
        "invitations",
        ["studio_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "media_tombstones",
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["studio_id"],
            ["studios.id"],
            name=op.f("fk_media_tombstones_studio_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("studio_id", "media_id", name=op.f("pk_media_tombstones")),
    )
    op.create_table(
        "queued_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_queued_mail_studio_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mail")),
    )
    op.create_table(
        "sent_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["studio_id"],
            ["studios.id"],
            name=op.f("fk_sent_invitations_studio_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sent_invitations")),
    )
    op.create_index(
        op.f("ix_sent_invitations_studio_id"), "sent_invitations", ["studio_id"], unique=False
    )
    op.create_table(
        "approvals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("MATERIAL", "DRAWING", name="approvaltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "PENDING",
                "APPROVED",
                "REJECTED",
                "WITHDRAWN",
                name="approvalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("photo_hashes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("option_labels", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision_id", sa.Uuid(), nullable=True),
        sa.Column("sheet_number", sa.Text(), nullable=True),
        sa.Column("drawing_title", sa.Text(), nullable=True),
        sa.Column("revision_label", sa.Text(), nullable=True),
        sa.Column("revision_hash", sa.Text(), nullable=True),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("responder_name", sa.Text(), nullable=True),
        sa.Column("responder_comment", sa.Text(), nullable=True),
        sa.Column("responder_ip_hash", sa.Text(), nullable=True),
        sa.Column("chosen_photo_id", sa.Uuid(), nullable=True),
        sa.Column("studio_name", sa.Text(), nullable=True),
        sa.Column("project_name", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "withdrawal_reason",
            sa.Enum(
                "MANUAL",
                "REVISION_SUPERSEDED",
                "DRAWING_DELETED",
                name="withdrawalreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_approvals_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_approvals_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_approvals_studio_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approvals")),
    )
    op.create_index(op.f("ix_approvals_created_by"), "approvals", ["created_by"], unique=False)
    op.create_index(op.f("ix_approvals_project_id"), "approvals", ["project_id"], unique=False)
    op.create_index(op.f("ix_approvals_revision_id"), "approvals", ["revision_id"], unique=False)
    op.create_index(
        op.f("ix_approvals_studio_id_change_sequence"),
        "approvals",
        ["studio_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "drawings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("sheet_number", sa.Text(), nullable=True),
        sa.Column("identity_key", sa.Text(), nullable=False),
        sa.Column("current_revision_id", sa.Uuid(), nullable=True),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_drawings_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_drawings_studio_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drawings")),
    )
    op.create_index(op.f("ix_drawings_project_id"), "drawings", ["project_id"], unique=False)
    op.create_index(
        op.f("ix_drawings_studio_id_change_sequence"),
        "drawings",
        ["studio_id", "change_sequence"],
        unique=False,
    )
    op.create_index("uq_drawings_identity", "drawings", ["project_id", "identity_key"], unique=True)
    op.create_table(
        "milestones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("billed_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("billed_date", sa.Date(), nullable=True),
        sa.Column("base_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("base_date", sa.Date(), nullable=True),
        sa.Column("received_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("received_date", sa.Date(), nullable=True),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_milestones_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_milestones_studio_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_milestones")),
    )
    op.create_index(op.f("ix_milestones_project_id"), "milestones", ["project_id"], unique=False)
    op.create_index(
        op.f("ix_milestones_studio_id_change_sequence"),
        "milestones",
        ["studio_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "snag_counters",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("latest_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_snag_counters_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"],
            ["studios.id"],
            name=op.f("fk_snag_counters_studio_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_snag_counters")),
    )
    op.create_index(
        op.f("ix_snag_counters_studio_id"), "snag_counters", ["studio_id"], unique=False
    )
    op.create_table(
        "drawing_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("drawing_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("is_gfc", sa.Boolean(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("has_preview", sa.Boolean(), nullable=False),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["drawing_id"],
            ["drawings.id"],
            name=op.f("fk_drawing_revisions_drawing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"],
            ["studios.id"],
            name=op.f("fk_drawing_revisions_studio_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drawing_revisions")),
    )
    op.create_index(
        op.f("ix_drawing_revisions_drawing_id"), "drawing_revisions", ["drawing_id"], unique=False
    )
    op.create_index(
        op.f("ix_drawing_revisions_studio_id_change_sequence"),
        "drawing_revisions",
        ["studio_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("milestone_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["milestone_id"],
            ["milestones.id"],
            name=op.f("fk_payments_milestone_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_payments_studio_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_milestone_id"), "payments", ["milestone_id"], unique=False)
    op.create_index(
        op.f("ix_payments_studio_id_change_sequence"),
        "payments",
        ["studio_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "snags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("contractor_name", sa.Text(), nullable=False),
        sa.Column("contractor_contact", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("OPEN", "CLOSED", name="snagstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("after_photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pin_revision_id", sa.Uuid(), nullable=True),
        sa.Column("pin_page_number", sa.Integer(), nullable=True),
        sa.Column("pin_x", sa.Double(), nullable=True),
        sa.Column("pin_y", sa.Double(), nullable=True),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["members.id"], name=op.f("fk_snags_created_by")),
        sa.ForeignKeyConstraint(
            ["pin_revision_id"],
            ["drawing_revisions.id"],
            name=op.f("fk_snags_pin_revision_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_snags_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_snags_studio_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_snags")),
    )
    op.create_index(op.f("ix_snags_created_by"), "snags", ["created_by"], unique=False)
    op.create_index("ix_snags_number", "snags", ["project_id", "number"], unique=True)
    op.create_index(op.f("ix_snags_pin_revision_id"), "snags", ["pin_revision_id"], unique=False)
    op.create_index(op.f("ix_snags_project_id"), "snags", ["project_id"], unique=False)
    op.create_index(
        op.f("ix_snags_studio_id_change_sequence"),
        "snags",
        ["studio_id", "change_sequence"],
        unique=False,
    )
    op.add_column(
        "media", sa.Column("page_count", sa.Integer(), server_default="1", nullable=False)
    )
    op.add_column("media", sa.Column("download_name", sa.Text(), nullable=True))
    op.add_column("members", sa.Column("display_name", sa.Text(), nullable=True))
    op.add_column("studios", sa.Column("contact_phone", sa.Text(), nullable=True))
    op.add_column("studios", sa.Column("contact_email", sa.Text(), nullable=True))
    op.add_column("studios", sa.Column("purchase_id", sa.Text(), nullable=True))
    op.add_column("studios", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(op.f("ix_studios_deleted_at"), "studios", ["deleted_at"], unique=False)
    op.create_unique_constraint(op.f("uq_studios_purchase_id"), "studios", ["purchase_id"])
