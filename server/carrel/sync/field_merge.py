"""The three-way merge of one record's fields."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from carrel.library.models import Context, Item
from carrel.schemas import ApiModel


@dataclass
class FieldMerge:
    changed_field_names: set[str] = field(default_factory=set)
    # For each field with concurrent edits, the value that is not in the record.
    losing_values: dict[str, object] = field(default_factory=dict)


def get_present_values(fields: ApiModel) -> dict[str, object]:
    """Return the fields that were sent, for a record that has no nullable editable field."""
    return fields.model_dump(by_alias=False, exclude_none=True)


def merge_fields(
    record: Item | Context,
    *,
    base_values: Mapping[str, object],
    changes: Mapping[str, object],
    is_later: bool,
) -> FieldMerge:
    """Apply changes to record. is_later decides only the fields that differ from base_values."""
    merge = FieldMerge()
    for field_name, new_value in changes.items():
        stored_value = getattr(record, field_name)
        if new_value == stored_value:
            continue
        is_concurrent = stored_value != base_values.get(field_name)
        if is_concurrent:
            merge.losing_values[field_name] = stored_value if is_later else new_value
        if is_later or not is_concurrent:
            setattr(record, field_name, new_value)
            merge.changed_field_names.add(field_name)
    return merge
