export type ImportErrorCode =
  | 'empty'
  | 'unrecognized'
  | 'truncated'
  | 'damaged'
  | 'unreadable'
  | 'tooLarge'
  | 'recordTooLarge'
  | 'archiveTooLarge'
  | 'encrypted'
  | 'archiveWithoutExport'
  | 'takeoutWithoutActivity'
  | 'claudeManifest';

/** A file cannot be imported. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** For 'claudeManifest': the files that the manifest lists as holding conversations. */
  readonly fileNames: string[];

  constructor(code: ImportErrorCode, options: ErrorOptions & { fileNames?: string[] } = {}) {
    super(`Import failed with code=${code}`, options);
    this.code = code;
    this.fileNames = options.fileNames ?? [];
  }
}
