/** Short names for the generated API types. */
import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type SignInResponse = Schemas['SignInResponse'];
export type AuthSession = Schemas['AuthSessionRecord'];

export type Context = Schemas['ContextRecord-Output'];
export type ItemType = Schemas['ItemType'];
export type Note = Schemas['NoteRecord-Output'];
export type Bookmark = Schemas['BookmarkRecord-Output'];
export type TabSession = Schemas['TabSessionRecord-Output'];
export type Tab = Schemas['Tab-Output'];
export type Chat = Schemas['ChatRecord-Output'];
export type ChatSite = Schemas['ChatSite'];
export type Turn = Schemas['Turn-Output'];
export type VoiceNote = Schemas['VoiceNoteRecord-Output'];
export type Item = Note | Bookmark | TabSession | Chat | VoiceNote;

export type Mutation = Schemas['PushRequest']['mutations'][number];
export type MutationResult = Schemas['MutationResult'];
export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];

export type SearchResult = Schemas['SearchResult'];
export type AskQuery = Schemas['AskQueryRecord'];
export type Citation = Schemas['Citation'];
export type Preset = Schemas['Preset'];
export type Source = Schemas['Source'];
