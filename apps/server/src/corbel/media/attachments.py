"""Attachment of uploaded media to records."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from corbel.errors import ConflictError, InvalidInputError, NotFoundError
from corbel.media.models import Media, MediaTombstone, OwnerType
from corbel.media.schemas import PhotoChanges, PhotoReplacement
from corbel.sync.writes import StudioWrite


async def attach_media(
    write: StudioWrite, owner_type: OwnerType, owner_id: UUID, media_ids: list[UUID]
) -> list[UUID]:
    """Attach media that was uploaded for this owner, and return `media_ids` without repeats."""
    if not media_ids:
        return []
    query = select(Media).where(Media.id.in_(media_ids), ~Media.is_deleted).with_for_update()
    media_by_id = {media.id: media for media in await write.session.scalars(query)}
    for media_id in media_ids:
        media = media_by_id.get(media_id)
        if media is None:
            raise ConflictError("media_missing", f"media_id={media_id} has not been uploaded")
        if media.studio_id != write.studio.id:
            raise NotFoundError("not_found", f"media_id={media_id} does not exist")
        if (media.owner_type, media.owner_id) != (owner_type, owner_id):
            detail = f"media_id={media_id} is not for ownerType={owner_type} ownerId={owner_id}"
            raise InvalidInputError("media_owner_mismatch", detail)
        media.is_attached = True
    return list(dict.fromkeys(media_ids))


async def apply_photo_changes(
    write: StudioWrite,
    owner_type: OwnerType,
    owner_id: UUID,
    photo_ids: list[UUID],
    changes: PhotoChanges,
) -> list[UUID]:
    """Attach and delete media as `changes` says, and return the owner's new `photo_ids`."""
    known_ids = {*photo_ids, *await find_removed_media_ids(write, changes.add_photo_ids)}
    new_ids = [photo_id for photo_id in changes.add_photo_ids if photo_id not in known_ids]
    all_ids = photo_ids + await attach_media(write, owner_type, owner_id, new_ids)
    removed_ids = set(all_ids) & set(changes.remove_photo_ids)
    if removed_ids:
        await remove_media(write, removed_ids)
    sorted_ids = sort_photo_ids(all_ids, changes.photo_replacements)
    return [photo_id for photo_id in sorted_ids if photo_id not in removed_ids]


def sort_photo_ids(photo_ids: list[UUID], replacements: list[PhotoReplacement]) -> list[UUID]:
    """Move each replacement next to its replaced photo, if that is still in `photo_ids`."""
    indexes = {photo_id: index for index, photo_id in enumerate(photo_ids)}
    for replacement in replacements:
        if replacement.replaced_photo_id in indexes:
            indexes[replacement.photo_id] = indexes[replacement.replaced_photo_id]
    return sorted(photo_ids, key=indexes.__getitem__)


def check_photo_limit(photo_ids: list[UUID], max_photo_count: int) -> None:
    if len(photo_ids) > max_photo_count:
        detail = f"photo_count={len(photo_ids)} exceeds the limit of {max_photo_count} photos"
        raise InvalidInputError("too_many_photos", detail)


async def remove_media(write: StudioWrite, media_ids: Collection[UUID]) -> None:
    """Delete media of an owner that remains. Unlike an expired upload, it cannot be sent again."""
    await mark_media_deleted(write, Media.id.in_(media_ids))
    write.session.add_all(
        MediaTombstone(studio_id=write.studio.id, media_id=media_id) for media_id in media_ids
    )


async def find_removed_media_ids(write: StudioWrite, media_ids: list[UUID]) -> set[UUID]:
    if not media_ids:
        return set()
    query = select(MediaTombstone.media_id).filter_by(studio_id=write.studio.id)
    return set(await write.session.scalars(query.where(MediaTombstone.media_id.in_(media_ids))))


async def mark_media_deleted(write: StudioWrite, condition: ColumnElement[bool]) -> None:
    """Stop serving the studio's matching media. `purge_deleted_media` removes the files."""
    await write.session.execute(
        update(Media).where(Media.studio_id == write.studio.id, condition).values(is_deleted=True)
    )
