import { truncateText } from '../../common/text';

const DERIVED_TITLE_LENGTH = 60;

export interface NoteText {
  title: string;
  body: string;
}

/** `baseText` is null for the first save of a new note. */
export type SaveNoteText = (text: NoteText, baseText: NoteText | null) => Promise<void>;

export interface NoteDraftState {
  text: NoteText;
  status: 'new' | 'saved' | 'edited' | 'failed';
}

/** The first line of body, as the title of a note that was given none. */
export function deriveNoteTitle(body: string): string {
  const firstLine = /\S.*/.exec(body)?.[0] ?? '';
  return truncateText(firstLine.trim(), DERIVED_TITLE_LENGTH) || 'Untitled note';
}

function isSameText(first: NoteText, second: NoteText | null): boolean {
  return first.title === second?.title && first.body === second.body;
}

/**
 * The text in a note editor. Its base is the text that it last loaded or saved, never a newer
 * value from the database, so the server can tell a concurrent edit from a consecutive one.
 */
export class NoteDraft {
  private state: NoteDraftState;
  private lastSave = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(
    private baseText: NoteText | null,
    private saveText: SaveNoteText,
  ) {
    this.state = baseText
      ? { text: baseText, status: 'saved' }
      : { text: { title: '', body: '' }, status: 'new' };
  }

  readonly getState = (): NoteDraftState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Replaces the function that later saves call. */
  setSaveFunction(saveText: SaveNoteText): void {
    this.saveText = saveText;
  }

  edit(changes: Partial<NoteText>): void {
    const status = this.state.status === 'failed' ? 'failed' : 'edited';
    this.setState({ text: { ...this.state.text, ...changes }, status });
  }

  /** Shows text that changed elsewhere, unless the user has unsaved edits. */
  load(storedText: NoteText): void {
    if (this.hasUnsavedEdits() || isSameText(storedText, this.baseText)) return;
    this.baseText = storedText;
    this.setState({ text: storedText, status: 'saved' });
  }

  /** Saves after any save in progress. Never rejects: a failure becomes the status. */
  save(): Promise<void> {
    this.lastSave = this.lastSave.then(() => this.saveEdits());
    return this.lastSave;
  }

  private hasUnsavedEdits(): boolean {
    return this.state.status === 'edited' || this.state.status === 'failed';
  }

  private async saveEdits(): Promise<void> {
    if (!this.hasUnsavedEdits()) return;
    const { text } = this.state;
    if (!this.baseText && `${text.title}${text.body}`.trim() === '') {
      this.setState({ text, status: 'new' });
      return;
    }

    const title = text.title.trim() || deriveNoteTitle(text.body);
    const savedText = { title, body: text.body };
    try {
      if (!isSameText(savedText, this.baseText)) await this.saveText(savedText, this.baseText);
      this.baseText = savedText;
      this.setState({ ...this.state, status: this.state.text === text ? 'saved' : 'edited' });
    } catch {
      this.setState({ ...this.state, status: 'failed' });
    }
  }

  private setState(state: NoteDraftState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
