import { Mutex } from 'async-mutex';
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
  // Without the mutex, a change made right after sign-in would overwrite the stored preferences.
  const mutex = new Mutex();

  function loadPreferences(): Promise<void> {
    return mutex.runExclusive(async () => {
      const driver = session.getDriver();
      const preferences = driver && (await storedPreferences.read(database, driver.id));
      store.setState(preferences ?? DEFAULT_PREFERENCES);
    });
  }

  session.onSignIn(loadPreferences);

  return {
    store,
    load: loadPreferences,
    update: (changes) =>
      mutex.runExclusive(async () => {
        store.setState(changes);
        await storedPreferences.write(database, session.requireDriver().id, store.getState());
      }),
  };
}
