import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../db/database';
import { storedPreferences } from '../db/repositories/account';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { Session } from './account/session';

/** The signed-in driver's preferences. */
export interface PreferencesManager {
  store: StoreApi<Preferences>;
  load(): Promise<void>;
  update(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferencesManager(database: Database, session: Session): PreferencesManager {
  const store = createStore(() => DEFAULT_PREFERENCES);

  async function loadPreferences(): Promise<void> {
    const driver = session.getDriver();
    const preferences = driver && (await storedPreferences.read(database, driver.id));
    store.setState(preferences ?? DEFAULT_PREFERENCES);
  }

  session.onSignIn(loadPreferences);

  return {
    store,
    load: loadPreferences,
    async update(changes) {
      store.setState(changes);
      await storedPreferences.write(database, session.requireDriver().id, store.getState());
    },
  };
}
