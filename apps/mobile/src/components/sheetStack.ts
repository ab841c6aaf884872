import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

// iOS dismisses a modal's view controller after the commit that hides it, and drops a presentation
// that starts in between. A modal that is unmounted reports no event for that.
const NATIVE_DISMISSAL_MS = 100;

interface SheetRequest {
  id: string;
  isUrgent: boolean;
}

interface SheetStackState {
  /** The sheets that want to be visible, oldest first. */
  requests: SheetRequest[];
  /** The sheet whose native modal is open or still closing. */
  presentedId: string | null;
}

/** iOS presents one modal at a time, so a sheet opens only after the previous one has closed. */
interface SheetStack {
  store: StoreApi<SheetStackState>;
  /** Returns a function that withdraws the request. */
  addRequest(request: SheetRequest): () => void;
  markPresented(id: string): void;
  markDismissed(id: string): void;
}

/** The newest urgent sheet is on top, or else the newest one. */
export function canPresentSheet({ requests, presentedId }: SheetStackState, id: string): boolean {
  const topRequest = requests.filter(({ isUrgent }) => isUrgent).at(-1) ?? requests.at(-1);
  return topRequest?.id === id && (presentedId === null || presentedId === id);
}

export function createSheetStack(): SheetStack {
  const store = createStore<SheetStackState>(() => ({ requests: [], presentedId: null }));
  let dismissalTimerId: ReturnType<typeof setTimeout> | undefined;

  return {
    store,

    addRequest(request) {
      store.setState(({ requests }) => ({ requests: [...requests, request] }));
      return () =>
        store.setState(({ requests }) => ({
          requests: requests.filter((other) => other !== request),
        }));
    },

    markPresented(id) {
      clearTimeout(dismissalTimerId);
      store.setState({ presentedId: id });
    },

    markDismissed(id) {
      if (store.getState().presentedId !== id) return;
      clearTimeout(dismissalTimerId);
      dismissalTimerId = setTimeout(
        () => store.setState({ presentedId: null }),
        NATIVE_DISMISSAL_MS,
      );
    },
  };
}

export const SheetStackContext = createContext(createSheetStack());
