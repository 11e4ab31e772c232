from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, SkipValidation

from carrel import limits
from carrel.accounts.schemas import Account
from carrel.ask.schemas import AskQueryRecord
from carrel.library import schemas as library
from carrel.schemas import ApiModel, CleanText, ErrorBody


class ItemFields(ApiModel):
    """The editable fields of all item types. Only the fields that are present count."""

    title: library.Title | None = None
    context_id: UUID | None = None
    body: library.NoteBody | None = None
    conflict_of_id: UUID | None = None
    url: library.WebUrl | None = None
    norm_url: library.WebUrl | None = None
    description: library.Description | None = None
    note: library.SessionNote | None = None
    duration_sec: library.DurationSeconds | None = None
    transcript: library.Transcript | None = None


class ContextFields(ApiModel):
    name: library.ContextName | None = None
    colour: library.Colour | None = None
    is_excluded_from_ai: bool | None = None


class AccountFields(ApiModel):
    ai_consent: bool | None = None
    chat_full_text_sync: bool | None = None
    weekly_backup: bool | None = None


class BaseMutation(ApiModel):
    mutation_id: UUID
    updated_at: AwareDatetime


class CreateItem(BaseMutation):
    kind: Literal["createItem"]
    item: library.ItemRecord


class UpdateItem(BaseMutation):
    kind: Literal["updateItem"]
    item_id: UUID
    base_values: ItemFields
    changes: ItemFields


class DeleteItem(BaseMutation):
    kind: Literal["deleteItem"]
    item_id: UUID


class RestoreItem(BaseMutation):
    kind: Literal["restoreItem"]
    item_id: UUID


class PurgeItem(BaseMutation):
    kind: Literal["purgeItem"]
    item_id: UUID


class AddTabs(BaseMutation):
    kind: Literal["addTabs"]
    item_id: UUID
    tabs: list[library.Tab] = Field(max_length=limits.MAX_TAB_COUNT)


class RemoveTab(BaseMutation):
    kind: Literal["removeTab"]
    item_id: UUID
    url: CleanText


class BackUpTabs(BaseMutation):
    kind: Literal["backUpTabs"]
    week_key: library.WeekKey
    tabs: list[library.Tab] = Field(max_length=limits.MAX_TAB_COUNT)


class CaptureChat(BaseMutation):
    kind: Literal["captureChat"]
    item: library.ChatRecord
    is_user_initiated: bool


class CreateContext(BaseMutation):
    kind: Literal["createContext"]
    context: library.ContextRecord


class UpdateContext(BaseMutation):
    kind: Literal["updateContext"]
    context_id: UUID
    base_values: ContextFields
    changes: ContextFields


class DeleteContext(BaseMutation):
    kind: Literal["deleteContext"]
    context_id: UUID


class UpdateAccount(BaseMutation):
    kind: Literal["updateAccount"]
    changes: AccountFields


Mutation = Annotated[
    CreateItem
    | UpdateItem
    | DeleteItem
    | RestoreItem
    | PurgeItem
    | AddTabs
    | RemoveTab
    | BackUpTabs
    | CaptureChat
    | CreateContext
    | UpdateContext
    | DeleteContext
    | UpdateAccount,
    Field(discriminator="kind"),
]


class PushRequest(ApiModel):
    # Each mutation is validated on its own, so that an invalid one does not fail the batch.
    mutations: list[SkipValidation[Mutation]] = Field(max_length=limits.MAX_PUSH_MUTATION_COUNT)


class MutationStatus(StrEnum):
    APPLIED = "applied"
    CONFLICT = "conflict"
    IGNORED = "ignored"
    LIMIT_EXCEEDED = "limitExceeded"
    INVALID = "invalid"


class MutationResult(ApiModel):
    mutation_id: UUID | None
    status: MutationStatus
    record: library.ItemRecord | library.ContextRecord | Account | None
    error: ErrorBody | None


class PushResponse(ApiModel):
    results: list[MutationResult] = Field(description="One result per mutation, in request order")
    rejected_item_ids: list[UUID]


class PullResponse(ApiModel):
    items: list[library.ItemRecord]
    contexts: list[library.ContextRecord]
    ask_queries: list[AskQueryRecord]
    purged_ids: list[UUID] = Field(description="Ids of purged items and of deleted answers")
    account: Account
    cursor: int
    has_more: bool
