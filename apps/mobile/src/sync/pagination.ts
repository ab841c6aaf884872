interface SequencedPage {
  lastSequence: number;
  hasMore: boolean;
}

/** Fetches every page after `afterSequence`, in order. */
export async function fetchAllPages<Page extends SequencedPage>(
  fetchPage: (afterSequence: number) => Promise<Page>,
  afterSequence = 0,
): Promise<Page[]> {
  const page = await fetchPage(afterSequence);
  return page.hasMore ? [page, ...(await fetchAllPages(fetchPage, page.lastSequence))] : [page];
}
