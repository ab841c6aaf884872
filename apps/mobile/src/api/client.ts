import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError } from './errors';
import type { components, paths } from './schema';

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 15_000;
const NO_CONTENT_STATUS = 204;
const NOT_MODIFIED_STATUS = 304;

interface Options {
  baseUrl: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  getToken(): Promise<string | null>;
  /** Receives the status of each response, or null when none arrived. */
  onStatus(status: number | null): void;
}

/** A call rejects with `ApiError` or `NetworkError`, so it never resolves with an `error`. */
export function createApiClient({ baseUrl, fetch, getToken, onStatus }: Options): ApiClient {
  async function fetchWholeResponse(request: Request, signal: AbortSignal): Promise<Response> {
    const response = await fetch(request, { signal });
    if (!response.ok || response.status === NO_CONTENT_STATUS) return response;
    // When the connection drops, expo/fetch on Android resolves with the part that has arrived.
    const body = await response.text();
    JSON.parse(body); // Throws if `body` is truncated.
    return new Response(body, { status: response.status, headers: response.headers });
  }

  async function sendRequest(request: Request): Promise<Response> {
    const token = await getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);

    const signal = AbortSignal.timeout(getTimeoutMs(request));
    const response = await fetchWholeResponse(request, signal).catch((cause: unknown) => {
      onStatus(null);
      // expo/fetch rejects a timeout with a plain Error, so the signal tells the two cases apart.
      throw new NetworkError(signal.aborted, { cause });
    });
    onStatus(response.status);
    if (response.ok || response.status === NOT_MODIFIED_STATUS) return response;
    throw await readApiError(response);
  }

  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

/** Returns the JSON body of a call, as in `await readBody(api.GET('/me'))`. */
export async function readBody<Body>(
  call: Promise<{ data?: Body; response: Response }>,
): Promise<Body> {
  const { data, response } = await call;
  if (data === undefined) throw new Error(`The HTTP ${response.status} response has no body`);
  return data;
}

/** openapi-fetch copies a call's custom options, such as `timeoutMs`, to its request. */
function getTimeoutMs(request: Request & { timeoutMs?: number }): number {
  return request.timeoutMs ?? REQUEST_TIMEOUT_MS;
}

async function readApiError(response: Response): Promise<ApiError> {
  // A proxy's error page is not JSON.
  const body: Partial<ApiSchemas['ErrorResponse']> | null = await response.json().catch(() => null);
  return new ApiError(
    response.status,
    body?.code ?? null,
    body?.detail ?? `HTTP ${response.status}`,
  );
}
