"""Application of PATCH bodies, with detection of concurrent edits."""

from pydantic import BaseModel

from corbel.errors import ConflictError
from corbel.sync.models import SyncedRecord


def apply_edit(record: SyncedRecord, body: BaseModel, fields_schema: type[BaseModel]) -> None:
    """Copy to `record` each field of `fields_schema` that `body` sets.

    A field conflicts when its stored value equals neither its new value nor its value in
    `body.previous`.
    """
    values = body.model_dump(exclude_unset=True)
    previous_values = values.get("previous") or {}
    changes = {name: values[name] for name in fields_schema.model_fields if name in values}

    conflicting_fields = [
        fields_schema.model_fields[name].alias
        for name, value in changes.items()
        if name in previous_values and getattr(record, name) not in (value, previous_values[name])
    ]
    if conflicting_fields:
        detail = f"id={record.id} was edited concurrently in fields={conflicting_fields}"
        raise ConflictError("edit_conflict", detail)

    for name, value in changes.items():
        setattr(record, name, value)
