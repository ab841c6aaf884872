import { createContext, use } from 'react';

const MIN_TABLET_WIDTH = 700;

/** The size of the app's root view. */
export const AppSizeContext = createContext({ width: 0, height: 0 });

/** True on a tablet or in landscape, where some screens use two columns. */
export function useIsWideLayout(): boolean {
  const { width, height } = use(AppSizeContext);
  return width >= MIN_TABLET_WIDTH || width > height;
}
