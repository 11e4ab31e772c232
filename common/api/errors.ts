/** A failed request. `code` is the server's error code, or one that the client assigns. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    /** Null when no response arrived. */
    readonly status: number | null,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function createResponseError(status: number, body: unknown): ApiError {
  if (typeof body === 'object' && body !== null && 'code' in body && 'message' in body) {
    return new ApiError(String(body.code), status, String(body.message));
  }
  // A 413, and any answer from a proxy, has no JSON body.
  const code = status === 413 ? 'payload_too_large' : 'server_error';
  return new ApiError(code, status, `Request failed with status=${status}`);
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server was unreachable, too slow or failing, so that a retry may succeed. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}
