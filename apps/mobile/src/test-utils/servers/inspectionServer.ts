import type { Inspection } from '../../domain/inspections/inspection';
import type { PriorDefect } from '../../domain/inspections/priorDefects';
import type { FakeServer } from './fakeServer';

export function serveInspections(
  server: FakeServer,
  { inspections = [], defects = [] }: { inspections?: Inspection[]; defects?: PriorDefect[] } = {},
): void {
  server.route('GET /inspections', () => ({ inspections, lastSequence: 1, hasMore: false }));
  server.route('GET /defects', () => ({
    defects,
    reviewedIds: [],
    lastSequence: 1,
    hasMore: false,
  }));
}
