/** The server answered with a status other than 2xx or 304. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Null when the response is not from the API, such as a proxy's error page. */
    readonly code: string | null,
    readonly detail: string,
  ) {
    super(`HTTP ${status} (${code}): ${detail}`);
  }
}

/** No answer arrived. */
export class NetworkError extends Error {
  constructor(
    readonly isTimeout: boolean,
    options?: ErrorOptions,
  ) {
    super(isTimeout ? 'The request timed out' : 'The server is unreachable', options);
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** The fleet deactivated the driver, so a password would not help. */
export function isDeactivationError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'driver_deactivated';
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}
