import { createContext, use } from 'react';

import type { Driver } from '../domain/driver';

export const DriverContext = createContext<Driver | null>(null);

export function useDriver(): Driver {
  const driver = use(DriverContext);
  if (!driver) throw new Error('useDriver needs a signed-in driver');
  return driver;
}
