from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, computed_field

from corbel.media.models import OwnerType, build_remote_url
from corbel.schemas import ApiModel, RequestModel


class MediaUpload(RequestModel):
    id: UUID
    owner_type: OwnerType
    owner_id: UUID
    file: UploadFile


class MediaRead(ApiModel):
    id: UUID
    owner_type: OwnerType
    owner_id: UUID
    mime: str
    width: int
    height: int

    @computed_field
    def remote_url(self) -> str:
        return build_remote_url(self.id)


class PhotoReplacement(RequestModel):
    """Puts `photoId` at the index of `replacedPhotoId`. It neither adds nor removes a photo."""

    photo_id: UUID
    replaced_photo_id: UUID


class PhotoChanges(RequestModel):
    add_photo_ids: Annotated[list[UUID], Field(max_length=100)] = Field(default_factory=list)
    remove_photo_ids: Annotated[list[UUID], Field(max_length=100)] = Field(default_factory=list)
    photo_replacements: Annotated[list[PhotoReplacement], Field(max_length=100)] = Field(
        default_factory=list
    )
