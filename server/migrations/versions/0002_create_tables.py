"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "app_user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("handle", sa.Text(collation="C"), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("avatar_path", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("traveller", "moderator", name="role"), nullable=False),
        sa.Column("points_total", sa.Integer(), nullable=False),
        sa.Column("points_week", sa.Integer(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("following_count", sa.Integer(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("handle ~ '^[a-z0-9_]{3,20}$'", name=op.f("ck_app_user_handle_format")),
        sa.CheckConstraint(
            "follower_count >= 0 AND following_count >= 0", name=op.f("ck_app_user_follow_counts")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_user")),
        sa.UniqueConstraint("email", name=op.f("uq_app_user_email")),
        sa.UniqueConstraint("handle", name=op.f("uq_app_user_handle")),
    )
    op.create_index(op.f("ix_app_user_avatar_path"), "app_user", ["avatar_path"], unique=False)
    op.create_index(
        op.f("ix_app_user_points_total"),
        "app_user",
        ["points_total"],
        unique=False,
        postgresql_where=sa.text("app_user.handle IS NOT NULL AND app_user.points_total > 0"),
    )
    op.create_index(
        op.f("ix_app_user_role"),
        "app_user",
        ["role"],
        unique=False,
        postgresql_where=sa.text("app_user.role = 'moderator'"),
    )
    op.create_index(
        "ix_app_user_search_prefix",
        "app_user",
        ["search_text", "id"],
        unique=False,
        postgresql_where=sa.text("app_user.handle IS NOT NULL"),
    )
    op.create_index(
        "ix_app_user_search_scan",
        "app_user",
        ["id"],
        unique=False,
        postgresql_include=["search_text", "handle"],
        postgresql_where=sa.text("app_user.handle IS NOT NULL"),
    )
    op.create_index(
        "ix_app_user_search_trigrams",
        "app_user",
        [sa.literal_column("extract_trigrams((handle || ' '::text) || search_text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
        postgresql_where=sa.text("app_user.handle IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_app_user_week_start_points_week"),
        "app_user",
        ["week_start", "points_week"],
        unique=False,
        postgresql_where=sa.text("app_user.handle IS NOT NULL AND app_user.points_week > 0"),
    )
    op.create_table(
        "hidden_target",
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type", sa.Enum("framie", "collection", name="reporttargettype"), nullable=False
        ),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("target_id", name=op.f("pk_hidden_target")),
    )
    op.create_index(
        op.f("ix_hidden_target_hidden_at_target_id"),
        "hidden_target",
        ["hidden_at", "target_id"],
        unique=False,
    )
    op.create_table(
        "magic_link",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_magic_link")),
    )
    op.create_index(op.f("ix_magic_link_email"), "magic_link", ["email"], unique=False)
    op.create_table(
        "rate_limit_window",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_window")),
    )
    op.create_index(
        op.f("ix_rate_limit_window_expires_at"), "rate_limit_window", ["expires_at"], unique=False
    )
    op.create_table(
        "score_count",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=True),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("user_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_score_count")),
    )
    op.create_table(
        "adventure",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "active", "completed", name="adventurestatus"),
            nullable=False,
        ),
        sa.Column("visibility", sa.Enum("private", "public", name="visibility"), nullable=False),
        sa.Column("copied_from_id", sa.Uuid(), nullable=True),
        sa.Column("stop_count", sa.Integer(), nullable=False),
        sa.Column("matched_count", sa.Integer(), nullable=False),
        sa.Column("completion_points", sa.Integer(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "matched_count BETWEEN 0 AND stop_count", name=op.f("ck_adventure_counts")
        ),
        sa.ForeignKeyConstraint(
            ["copied_from_id"],
            ["adventure.id"],
            name=op.f("fk_adventure_copied_from_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["app_user.id"], name=op.f("fk_adventure_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_adventure")),
    )
    op.create_index(
        op.f("ix_adventure_copied_from_id"), "adventure", ["copied_from_id"], unique=False
    )
    op.create_index(
        op.f("ix_adventure_owner_id_created_at_id"),
        "adventure",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_adventure_search_prefix",
        "adventure",
        ["search_text", "id"],
        unique=False,
        postgresql_where=sa.text("adventure.visibility = 'public'"),
    )
    op.create_index(
        "ix_adventure_search_scan",
        "adventure",
        ["id"],
        unique=False,
        postgresql_include=["search_text", "owner_id"],
        postgresql_where=sa.text("adventure.visibility = 'public'"),
    )
    op.create_index(
        "ix_adventure_search_trigrams",
        "adventure",
        [sa.literal_column("extract_trigrams(search_text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
        postgresql_where=sa.text("adventure.visibility = 'public'"),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("password_recovery_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_auth_session_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_expires_at"), "auth_session", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "block",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_block_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["app_user.id"], name=op.f("fk_block_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["app_user.id"], name=op.f("fk_block_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_block")),
    )
    op.create_index(op.f("ix_block_blocked_id"), "block", ["blocked_id"], unique=False)
    op.create_table(
        "follow",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follow_distinct_users")),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["app_user.id"], name=op.f("fk_follow_followee_id")
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["app_user.id"], name=op.f("fk_follow_follower_id")
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follow")),
    )
    op.create_index(
        op.f("ix_follow_followee_id_created_at_follower_id"),
        "follow",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follow_follower_id_created_at_followee_id"),
        "follow",
        ["follower_id", "created_at", "followee_id"],
        unique=False,
    )
    op.create_table(
        "idempotency_record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("operation", sa.Text(), nullable=False),
        sa.Column("response", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["app_user.id"],
            name=op.f("fk_idempotency_record_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_idempotency_record")),
    )
    op.create_index(
        op.f("ix_idempotency_record_user_id"), "idempotency_record", ["user_id"], unique=False
    )
    op.create_table(
        "medal",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "first_match",
                "explorer_10",
                "album_complete",
                "explorer_50",
                "creator_10",
                "globetrotter_5",
                name="medalcode",
            ),
            nullable=False,
        ),
        sa.Column("awarded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_medal_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "code", name=op.f("pk_medal")),
    )
    op.create_table(
        "media",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("unattached_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["app_user.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_media_unattached_since"),
        "media",
        ["unattached_since"],
        unique=False,
        postgresql_where=sa.text("unattached_since IS NOT NULL"),
    )
    op.create_table(
        "muted_notification_kind",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("new_follower", "framie_matched", "adventure_copied", name="notificationkind"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["app_user.id"],
            name=op.f("fk_muted_notification_kind_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_muted_notification_kind")),
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("new_follower", "framie_matched", "adventure_copied", name="notificationkind"),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["app_user.id"], name=op.f("fk_notification_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_notification_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(op.f("ix_notification_actor_id"), "notification", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notification_created_at"), "notification", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notification_user_id_created_at_id"),
        "notification",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "point_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "framie_created",
                "match",
                "adventure_completed",
                "collection_shared",
                name="pointeventkind",
            ),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("subject_title", sa.Text(), nullable=False),
        sa.Column("reversed_event_id", sa.Uuid(), nullable=True),
        sa.Column("first_earned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reversed_event_id"],
            ["point_event.id"],
            name=op.f("fk_point_event_reversed_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_point_event_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_event")),
        sa.UniqueConstraint("reversed_event_id", name=op.f("uq_point_event_reversed_event_id")),
    )
    op.create_index(
        op.f("ix_point_event_user_id_created_at_id"),
        "point_event",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_point_event_user_id_ref_id"), "point_event", ["user_id", "ref_id"], unique=False
    )
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type", sa.Enum("framie", "collection", name="reporttargettype"), nullable=False
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "state", sa.Enum("open", "actioned", "dismissed", name="reportstate"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["app_user.id"], name=op.f("fk_report_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
    )
    op.create_index(
        op.f("ix_report_created_at_id"),
        "report",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("report.state = 'open'"),
    )
    op.create_index(op.f("ix_report_reporter_id"), "report", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_report_target_id"), "report", ["target_id"], unique=False)
    op.create_index(
        "uq_report_open",
        "report",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("report.state = 'open'"),
    )
    op.create_table(
        "award_framie",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("framie_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["point_event.id"],
            name=op.f("fk_award_framie_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", "framie_id", name=op.f("pk_award_framie")),
    )
    op.create_index(
        op.f("ix_award_framie_user_id_framie_id"),
        "award_framie",
        ["user_id", "framie_id"],
        unique=False,
    )
    op.create_table(
        "collection",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("visibility", sa.Enum("private", "public", name="visibility"), nullable=False),
        sa.Column("adventure_id", sa.Uuid(), nullable=True),
        sa.Column("share_slug", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("visible", "hidden", name="collectionstatus"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["adventure_id"],
            ["adventure.id"],
            name=op.f("fk_collection_adventure_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["app_user.id"], name=op.f("fk_collection_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collection")),
        sa.UniqueConstraint("share_slug", name=op.f("uq_collection_share_slug")),
    )
    op.create_index(
        op.f("ix_collection_adventure_id"), "collection", ["adventure_id"], unique=False
    )
    op.create_index(
        op.f("ix_collection_owner_id_created_at_id"),
        "collection",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_collection_search_prefix",
        "collection",
        ["search_text", "id"],
        unique=False,
        postgresql_where=sa.text(
            "collection.visibility = 'public' AND collection.status = 'visible'"
        ),
    )
    op.create_index(
        "ix_collection_search_scan",
        "collection",
        ["id"],
        unique=False,
        postgresql_include=["search_text", "owner_id"],
        postgresql_where=sa.text(
            "collection.visibility = 'public' AND collection.status = 'visible'"
        ),
    )
    op.create_index(
        "ix_collection_search_trigrams",
        "collection",
        [sa.literal_column("extract_trigrams(search_text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
        postgresql_where=sa.text(
            "collection.visibility = 'public' AND collection.status = 'visible'"
        ),
    )
    op.create_table(
        "framie",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("landmark", "nature", "art", "food", "viewpoint", "other", name="category"),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("place_label", sa.Text(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("cover_path", sa.Text(), nullable=True),
        sa.Column("cover_credit", sa.Text(), nullable=True),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column(
            "status", sa.Enum("visible", "hidden", "deleted", name="framiestatus"), nullable=False
        ),
        sa.Column("unavailable_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_deleted_while_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name=op.f("ck_framie_position")
        ),
        sa.CheckConstraint("match_count >= 0", name=op.f("ck_framie_match_count")),
        sa.ForeignKeyConstraint(["cover_path"], ["media.path"], name=op.f("fk_framie_cover_path")),
        sa.ForeignKeyConstraint(["creator_id"], ["app_user.id"], name=op.f("fk_framie_creator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_framie")),
    )
    op.create_index(op.f("ix_framie_cover_path"), "framie", ["cover_path"], unique=False)
    op.create_index(
        op.f("ix_framie_creator_id_created_at_id"),
        "framie",
        ["creator_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_framie_search_prefix",
        "framie",
        ["search_text", "id"],
        unique=False,
        postgresql_where=sa.text("framie.status = 'visible'"),
    )
    op.create_index(
        "ix_framie_search_scan",
        "framie",
        ["id"],
        unique=False,
        postgresql_include=["search_text", "creator_id"],
        postgresql_where=sa.text("framie.status = 'visible'"),
    )
    op.create_index(
        "ix_framie_search_trigrams",
        "framie",
        [sa.literal_column("extract_trigrams(search_text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
        postgresql_where=sa.text("framie.status = 'visible'"),
    )
    op.create_index(
        op.f("ix_framie_updated_at"),
        "framie",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("status = 'deleted'"),
    )
    op.create_index(
        "ix_framie_viewport",
        "framie",
        ["category", sa.literal_column("point(lng, lat)"), "match_count"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'visible'"),
    )
    op.create_table(
        "collection_publication",
        sa.Column("collection_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collection.id"],
            name=op.f("fk_collection_publication_collection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("collection_id", name=op.f("pk_collection_publication")),
    )
    op.create_table(
        "match",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("framie_id", sa.Uuid(), nullable=False),
        sa.Column("photo_path", sa.Text(), nullable=False),
        sa.Column("taken_lat", sa.Double(), nullable=False),
        sa.Column("taken_lng", sa.Double(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("taken_utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["framie_id"], ["framie.id"], name=op.f("fk_match_framie_id")),
        sa.ForeignKeyConstraint(["photo_path"], ["media.path"], name=op.f("fk_match_photo_path")),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_match_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match")),
        sa.UniqueConstraint("user_id", "framie_id", name=op.f("uq_match_user_id_framie_id")),
    )
    op.create_index(op.f("ix_match_framie_id"), "match", ["framie_id"], unique=False)
    op.create_index(op.f("ix_match_photo_path"), "match", ["photo_path"], unique=False)
    op.create_index(
        op.f("ix_match_user_id_taken_at_id"), "match", ["user_id", "taken_at", "id"], unique=False
    )
    op.create_table(
        "adventure_stop",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("adventure_id", sa.Uuid(), nullable=False),
        sa.Column("framie_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_available", sa.Boolean(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["adventure_id"],
            ["adventure.id"],
            name=op.f("fk_adventure_stop_adventure_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["framie_id"], ["framie.id"], name=op.f("fk_adventure_stop_framie_id")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["match.id"], name=op.f("fk_adventure_stop_match_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_adventure_stop")),
        sa.UniqueConstraint(
            "adventure_id", "framie_id", name=op.f("uq_adventure_stop_adventure_id_framie_id")
        ),
    )
    op.create_index(
        op.f("ix_adventure_stop_framie_id"), "adventure_stop", ["framie_id"], unique=False
    )
    op.create_index(
        op.f("ix_adventure_stop_match_id"), "adventure_stop", ["match_id"], unique=False
    )
    op.create_table(
        "collection_item",
        sa.Column("collection_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collection.id"],
            name=op.f("fk_collection_item_collection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["match.id"], name=op.f("fk_collection_item_match_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("collection_id", "match_id", name=op.f("pk_collection_item")),
    )
    op.create_index(
        op.f("ix_collection_item_match_id"), "collection_item", ["match_id"], unique=False
    )
