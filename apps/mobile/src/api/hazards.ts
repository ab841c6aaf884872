import { formatBoundingBox, type BoundingBox } from '../domain/geometry';
import type { Hazard } from '../domain/hazards/hazard';
import { readBody, type ApiClient } from './client';
import { hasStatus } from './errors';

/** The hazard and road condition routes answer 410 while the preview is withdrawn. */
export function isPreviewWithdrawnError(error: unknown): boolean {
  return hasStatus(error, 410);
}

/** Fetches every page of the hazards in `bounds`, from `cursor` on. */
export async function fetchHazards(
  api: ApiClient,
  bounds: BoundingBox,
  cursor?: string,
): Promise<Hazard[]> {
  const query = { bbox: formatBoundingBox(bounds), cursor };
  const { hazards, nextCursor } = await readBody(api.GET('/hazards', { params: { query } }));
  return nextCursor ? [...hazards, ...(await fetchHazards(api, bounds, nextCursor))] : hazards;
}

/** Like `fetchHazards`, but returns null while the hazards still match `knownEtag`. */
export async function fetchChangedHazards(
  api: ApiClient,
  bounds: BoundingBox,
  knownEtag: string | null,
): Promise<{ hazards: Hazard[]; etag: string | null } | null> {
  const { data: firstPage, response } = await api.GET('/hazards', {
    params: { query: { bbox: formatBoundingBox(bounds) } },
    headers: { 'If-None-Match': knownEtag },
  });
  if (!firstPage) return null;

  const laterHazards = firstPage.nextCursor
    ? await fetchHazards(api, bounds, firstPage.nextCursor)
    : [];
  return { hazards: [...firstPage.hazards, ...laterHazards], etag: response.headers.get('ETag') };
}
