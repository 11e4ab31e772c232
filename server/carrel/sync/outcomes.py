from dataclasses import dataclass
from uuid import UUID

from carrel.errors import CarrelError
from carrel.schemas import ErrorBody
from carrel.sync.models import MutationStatus


@dataclass(frozen=True)
class Outcome:
    status: MutationStatus
    # The item or context that the mutation ended up in, which may differ from the one it named.
    record_id: UUID | None = None
    error: ErrorBody | None = None


class InvalidMutationError(CarrelError):
    status_code = 422
    code = "invalid_mutation"


class ItemLimitError(CarrelError):
    status_code = 402
    code = "item_limit"
