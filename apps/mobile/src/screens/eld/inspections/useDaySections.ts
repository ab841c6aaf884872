import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { InspectionDraft } from '../../../domain/inspections/draft';
import type { Inspection } from '../../../domain/inspections/inspection';
import { getIsoDate, type IsoDate } from '../../../domain/timeZone';
import { useDriver } from '../../../hooks/useDriver';
import { useRuntime } from '../../../hooks/useRuntime';

type ListItem = Inspection | InspectionDraft;

interface DatedItem {
  item: ListItem;
  atMs: number;
  date: IsoDate;
}

interface DaySection {
  key: IsoDate;
  data: ListItem[];
}

function buildDatedItem(item: ListItem, atMs: number, timezone: string): DatedItem {
  return { item, atMs, date: getIsoDate(atMs, timezone) };
}

/** Groups `inspections` and the drafts by day, newest first. A draft counts from its last change. */
export function useDaySections(inspections: readonly Inspection[] | undefined): DaySection[] {
  const { timezone } = useDriver();
  const drafts = useStore(useRuntime().inspections.draftStore, (state) => state.drafts);
  // `drafts` changes with each keystroke in the form, and a time zone conversion is slow.
  const datedInspections = useMemo(
    () =>
      inspections?.map((item) => buildDatedItem(item, Date.parse(item.signedAt), timezone)) ?? [],
    [inspections, timezone],
  );
  const datedItems = drafts
    .flatMap((draft) =>
      draft.editedAtMs ? [buildDatedItem(draft, draft.editedAtMs, timezone)] : [],
    )
    .concat(datedInspections)
    .sort((first, second) => second.atMs - first.atMs);

  const sections: DaySection[] = [];
  for (const { item, date } of datedItems) {
    const lastSection = sections.at(-1);
    if (lastSection?.key === date) lastSection.data.push(item);
    else sections.push({ key: date, data: [item] });
  }
  return sections;
}
