from datetime import datetime
from uuid import UUID

from pydantic import MISSING

from corbel.database import get_current_time
from corbel.errors import InvalidInputError
from corbel.media.attachments import apply_photo_changes, attach_media, check_photo_limit
from corbel.media.models import OwnerType
from corbel.projects.models import Project
from corbel.snags.models import MAX_SNAG_PHOTO_COUNT, Snag, SnagCounter, SnagStatus
from corbel.snags.pins import resolve_pin
from corbel.snags.schemas import SnagClose, SnagCreate, SnagFields, SnagUpdate
from corbel.sync.edits import apply_edit
from corbel.sync.writes import StudioWrite


async def create_snag(write: StudioWrite, body: SnagCreate) -> Snag:
    if existing_snag := await write.find_record(Snag, body.id):
        return existing_snag
    project = await write.get_record(Project, body.project_id)
    pin = await resolve_pin(write, project.id, body.pin)
    snag = Snag(
        id=body.id,
        studio_id=write.studio.id,
        project_id=project.id,
        number=await allocate_number(write, project.id),
        description=body.description,
        location=body.location,
        contractor_name=body.contractor_name,
        contractor_contact=body.contractor_contact,
        due_date=body.due_date,
        photo_ids=await attach_media(write, OwnerType.SNAG_BEFORE, body.id, body.photo_ids),
        pin=pin.model_dump() if pin else None,
        created_by=write.member.id,
        logged_at=clamp_phone_time(body.logged_at),
    )
    validate_photo_count(snag)
    write.session.add(snag)
    return snag


async def update_snag(write: StudioWrite, snag_id: UUID, body: SnagUpdate) -> Snag:
    snag = await write.get_record(Snag, snag_id)
    # `previous` is resolved too: a pin that the server dropped is not a teammate's edit.
    for fields in (body, body.previous):
        if fields is not None and fields.pin is not MISSING:
            fields.pin = await resolve_pin(write, snag.project_id, fields.pin)
    apply_edit(snag, body, SnagFields)
    snag.photo_ids = await apply_photo_changes(
        write, OwnerType.SNAG_BEFORE, snag.id, snag.photo_ids, body
    )
    validate_photo_count(snag)
    return snag


async def close_snag(write: StudioWrite, snag_id: UUID, body: SnagClose) -> Snag:
    """Close the snag. One that is already closed gains the photos and keeps its `closed_at`."""
    snag = await write.get_record(Snag, snag_id)
    is_open = snag.status == SnagStatus.OPEN
    new_ids = [photo_id for photo_id in body.photo_ids if photo_id not in snag.after_photo_ids]
    if not body.photo_ids or (is_open and not new_ids):
        detail = f"photoIds needs a new after photo to close snag_id={snag_id}"
        raise InvalidInputError("after_photo_required", detail)
    attached_ids = await attach_media(write, OwnerType.SNAG_AFTER, snag.id, new_ids)
    snag.after_photo_ids = attached_ids + snag.after_photo_ids
    if is_open:
        snag.status = SnagStatus.CLOSED
        snag.closed_at = clamp_phone_time(body.closed_at)
    return snag


async def reopen_snag(write: StudioWrite, snag_id: UUID) -> Snag:
    snag = await write.get_record(Snag, snag_id)
    snag.status = SnagStatus.OPEN
    snag.closed_at = None
    return snag


async def allocate_number(write: StudioWrite, project_id: UUID) -> int:
    """Return the project's next snag number. The studio lock serialises the increment."""
    counter = await write.session.get(SnagCounter, project_id)
    if counter is None:
        counter = SnagCounter(project_id=project_id, studio_id=write.studio.id, latest_number=0)
        write.session.add(counter)
    counter.latest_number += 1
    return counter.latest_number


def clamp_phone_time(phone_time: datetime | None) -> datetime:
    """Return `phone_time`, or the current time if it is absent or the phone's clock is ahead."""
    current_time = get_current_time()
    return min(phone_time or current_time, current_time)


def validate_photo_count(snag: Snag) -> None:
    if not snag.photo_ids:
        raise InvalidInputError("snag_photo_required", f"snag_id={snag.id} needs a photo")
    check_photo_limit(snag.photo_ids, MAX_SNAG_PHOTO_COUNT)
