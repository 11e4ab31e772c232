from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from carrel import limits
from carrel.accounts.schemas import Account
from carrel.ask.schemas import AskQueryRecord
from carrel.library import fields
from carrel.library import schemas as library
from carrel.schemas import ApiModel, CleanText, ErrorBody
from carrel.sync.models import MutationStatus


class ItemFields(ApiModel):
    """The editable fields of all item types. Only the fields that are present count."""

    title: fields.Title | None = None
    context_id: UUID | None = None
    body: fields.NoteBody | None = None
    conflict_of_id: UUID | None = None
    url: fields.WebUrl | None = None
    norm_url: fields.NormalizedUrl | None = None
    description: fields.Description | None = None
    note: fields.SessionNote | None = None
    duration_sec: fields.DurationSeconds | None = None
    transcript: fields.Transcript | None = None


class ItemBaseValues(ItemFields):
    """The values that an edit started from. They may be past a limit that the edit corrects."""

    title: fields.CapturedTitle | None = None
    body: CleanText | None = None
    url: fields.UrlWithoutCredentials | None = None
    norm_url: fields.UrlWithoutCredentials | None = None
    description: CleanText | None = None
    note: CleanText | None = None
    duration_sec: int | None = None
    transcript: CleanText | None = None


class ContextFields(ApiModel):
    name: fields.ContextName | None = None
    colour: fields.Colour | None = None
    is_excluded_from_ai: bool | None = None


class AccountFields(ApiModel):
    ai_consent: bool | None = None
    chat_full_text_sync: bool | None = None
    weekly_backup: bool | None = None


class BaseMutation(ApiModel):
    mutation_id: UUID
    updated_at: fields.ClientTime


class ItemMutation(BaseMutation):
    item_id: UUID


class CreateItem(BaseMutation):
    kind: Literal["createItem"]
    item: library.ItemRecord


class UpdateItem(ItemMutation):
    kind: Literal["updateItem"]
    base_values: ItemBaseValues
    changes: ItemFields


class DeleteItem(ItemMutation):
    kind: Literal["deleteItem"]
    base_updated_at: fields.Timestamp | None = Field(
        default=None,
        description="The item's updatedAt on the device, so that an edit that the user has seen "
        "never outranks the deletion",
    )


class RestoreItem(ItemMutation):
    kind: Literal["restoreItem"]


class PurgeItem(ItemMutation):
    kind: Literal["purgeItem"]
    seen_content: list[CleanText] | None = Field(
        default=None,
        description="The item's editable text and tab URLs, as the purging device last saw them",
    )


class AddTabs(ItemMutation):
    kind: Literal["addTabs"]
    tabs: list[library.Tab] = Field(max_length=limits.MAX_TAB_COUNT)
    keeps_positions: bool | None = Field(
        default=None,
        description="True to undo removeTab: each tab is inserted at its position, not appended",
    )


class RemoveTab(ItemMutation):
    kind: Literal["removeTab"]
    url: fields.UrlWithoutCredentials


class BackUpTabs(BaseMutation):
    kind: Literal["backUpTabs"]
    week_key: fields.WeekKey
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
    protects_excluded_items: bool | None = Field(
        default=None,
        description="True unless the user chose to make the items available to AI: a context "
        "that is excluded from AI and still has live items is then not deleted",
    )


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
