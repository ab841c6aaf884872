import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { FIRST_DRIVER, SECOND_DRIVER } from '../../test-utils/builders/driver';
import { createSignedInApp, signInDriver, signOutDriver } from '../../test-utils/scenarios/account';

async function signOutWithMetricUnits() {
  const app = await createSignedInApp();
  await app.runtime.preferences.update({ units: 'metric' });
  await signOutDriver(app);
  return app;
}

it('loads the defaults for the next driver', async () => {
  const app = await signOutWithMetricUnits();

  await signInDriver(app, SECOND_DRIVER);

  expect(app.runtime.preferences.store.getState()).toEqual(DEFAULT_PREFERENCES);
});

it('merges a change made during sign-in with the stored preferences', async () => {
  const app = await signOutWithMetricUnits();
  const { preferences, session } = app.runtime;
  session.onSignIn(() => preferences.update({ theme: 'dark' }));

  await signInDriver(app, FIRST_DRIVER);

  expect(preferences.store.getState()).toMatchObject({ units: 'metric', theme: 'dark' });
});
