from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from corbel.database import Base, get_current_time


class Account(Base):
    """A verified email address, with at most one membership. It is deleted when that ends."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)


class AuthSession(Base):
    """The revocable row that a session token names."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DeletedAccount(Base):
    """The hash of a deleted account's random id, by which its tokens get `membership_ended`.

    That error makes a phone erase unsynced work, so it is not inferred from a missing account:
    accounts are also missing from an empty or restored database.
    """

    __tablename__ = "deleted_accounts"

    id_hash: Mapped[str] = mapped_column(primary_key=True)


class SignInCode(Base):
    """A sent code. The row outlives the code, because the rate limits count rows."""

    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_hash: Mapped[str] = mapped_column(index=True)
    ip_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
