from sqlalchemy import select

from corbel.context import AppContext
from corbel.database import acquire_advisory_lock
from corbel.errors import ConflictError, InvalidInputError
from corbel.studios.models import Member, Studio
from corbel.sync.writes import begin_write


async def redeem_receipt(context: AppContext, member: Member, receipt: str) -> Studio:
    """Set the plan that `receipt` proves. The store is called before the studio is locked."""
    if context.receipt_verifier is None:
        raise ConflictError("purchases_unavailable", "the server has no receipt verifier")
    purchase = await context.receipt_verifier.verify_receipt(receipt)

    async with context.session_factory.begin() as session:
        write = await begin_write(session, member)
        write.require_owner()
        if purchase is None:
            raise InvalidInputError("invalid_receipt", "receipt is invalid or expired")
        await acquire_advisory_lock(session, f"purchase:{purchase.id}")
        holder_id = await session.scalar(select(Studio.id).filter_by(purchase_id=purchase.id))
        if holder_id not in (None, write.studio.id):
            raise ConflictError("receipt_in_use", "receipt was redeemed by another studio")
        write.studio.purchase_id = purchase.id
        write.studio.plan = purchase.plan
    return write.studio
