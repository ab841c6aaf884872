import { formatBoundingBox, type BoundingBox } from '../domain/geometry';
import type { Hazard } from '../domain/hazards/hazard';
import { countCells } from '../domain/mapArea';
import type { RoadSegment } from '../domain/roadConditions';
import { readBody, type ApiClient } from './client';
import { fetchHazards } from './hazards';

// The map requests up to this many cells at its closest zoom, where zooming in cannot help.
const MAX_PAGINATED_CELL_COUNT = 9;

/** Resolves to null when `bounds` is a wide area with more than one page of hazards. */
export async function fetchMapHazards(
  api: ApiClient,
  bounds: BoundingBox,
): Promise<Hazard[] | null> {
  if (countCells(bounds) <= MAX_PAGINATED_CELL_COUNT) return fetchHazards(api, bounds);
  const query = { bbox: formatBoundingBox(bounds) };
  const { hazards, nextCursor } = await readBody(api.GET('/hazards', { params: { query } }));
  return nextCursor ? null : hazards;
}

/** Fetches every page of the segments in `bounds`, from `cursor` on. */
export async function fetchRoadSegments(
  api: ApiClient,
  bounds: BoundingBox,
  cursor?: string,
): Promise<RoadSegment[]> {
  const query = { bbox: formatBoundingBox(bounds), cursor };
  const { segments, nextCursor } = await readBody(
    api.GET('/road-conditions', { params: { query } }),
  );
  return nextCursor
    ? [...segments, ...(await fetchRoadSegments(api, bounds, nextCursor))]
    : segments;
}
