import { BUNDLED_DISCLAIMER } from '../../domain/hazards/disclaimer';
import type { Hazard } from '../../domain/hazards/hazard';
import type { FakeServer } from './fakeServer';

/** Handles `GET /hazards` by bounding box, with ETags. */
export function serveHazards(server: FakeServer, allHazards: Hazard[]): void {
  server.route('GET /hazards', ({ url, headers }) => {
    const [west = 0, south = 0, east = 0, north = 0] = String(url.searchParams.get('bbox'))
      .split(',')
      .map(Number);
    const hazards = allHazards.filter(
      ({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east,
    );
    const etag = `"${hazards.map(({ id, active }) => `${id}:${active}`).join()}"`;
    return headers.get('If-None-Match') === etag
      ? new Response(null, { status: 304 })
      : Response.json({ hazards, nextCursor: null }, { headers: { ETag: etag } });
  });
}

export function serveFlags(
  server: FakeServer,
  { previewWithdrawn = false, disclaimer = BUNDLED_DISCLAIMER } = {},
): void {
  server.route('GET /flags', () => ({ previewWithdrawn, disclaimer }));
}
