import { randomUUID } from 'node:crypto';

import type { Component } from '../../domain/inspections/checklist';
import {
  createDraft,
  updateItem,
  type DraftItem,
  type InspectionDraft,
} from '../../domain/inspections/draft';
import type { Inspection } from '../../domain/inspections/inspection';
import type { PriorDefect } from '../../domain/inspections/priorDefects';
import { parseDraft } from '../../validation/inspection';
import { TEST_START_MS } from '../time';
import { TEST_SIGNATURE } from './signature';
import { VEHICLE_214 } from './vehicle';

/** A signed pre-trip with every item OK. */
export function buildDraft(
  overrides: Partial<InspectionDraft> = {},
  trailerNumbers: string[] = [],
): InspectionDraft {
  const odometer = { typedText: '412,078', recordedMi: null, units: 'imperial' } as const;
  const draft = createDraft(
    { type: 'pre', vehicle: VEHICLE_214, odometer, trailerNumbers },
    randomUUID,
  );
  const items = draft.items.map((item) => ({ ...item, ok: true }));
  return { ...draft, items, signature: TEST_SIGNATURE, ...overrides };
}

export function getItem({ items }: InspectionDraft, component: Component): DraftItem {
  const item = items.find((candidate) => candidate.component === component);
  if (!item) throw new Error(`The draft has no item with component ${component}`);
  return item;
}

export function changeItem(
  draft: InspectionDraft,
  component: Component,
  changes: Partial<DraftItem>,
): InspectionDraft {
  return updateItem(draft, getItem(draft, component).id, () => changes);
}

export function buildInspection(overrides: Partial<Inspection> = {}): Inspection {
  return { ...parseDraft(buildDraft(), TEST_START_MS).inspection, state: 'synced', ...overrides };
}

export function buildDefect(overrides: Partial<PriorDefect> = {}): PriorDefect {
  return {
    id: randomUUID(),
    component: 'tires',
    trailerNumber: null,
    note: 'Left steer tire worn',
    photoKeys: [],
    status: 'open',
    certification: null,
    vehicleId: VEHICLE_214.id,
    reportedAt: new Date(TEST_START_MS).toISOString(),
    isSafeToOperate: true,
    ...overrides,
  };
}
