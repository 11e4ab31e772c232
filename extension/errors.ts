/** A request that the extension refuses. ui/errorText.ts has the text for each code. */
export class ExtensionError extends Error {
  constructor(
    readonly code:
      | 'not_paired'
      | 'invalid_sender'
      | 'no_tabs'
      | 'too_many_tabs'
      | 'note_too_long'
      | 'session_not_found'
      | 'storage_unconfirmed',
    message: string,
  ) {
    super(message);
    this.name = 'ExtensionError';
  }
}
