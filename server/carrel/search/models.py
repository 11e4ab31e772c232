from enum import StrEnum


class AuthorRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"
    PAGE = "page"
