import { screen, userEvent } from '@testing-library/react-native';

import { buildDriver } from '../../../test-utils/builders/driver';
import { renderApp, runAndFlush } from '../../../test-utils/renderApp';
import { createTestApp } from '../../../test-utils/testApp';
import { TEST_START_MS } from '../../../test-utils/time';

const LOCKED_MESSAGE = 'Ask your fleet to enable this';

it.each([
  { entitlements: [], lockedCount: 2 },
  { entitlements: ['checkin'], lockedCount: 1 },
  { entitlements: ['checkin', 'eld'], lockedCount: 0 },
])(
  'locks $lockedCount tiles for the entitlements $entitlements',
  async ({ entitlements, lockedCount }) => {
    const app = await createTestApp();
    await app.signIn(buildDriver({ entitlements }));

    await renderApp(app);

    expect(screen.queryAllByText(LOCKED_MESSAGE)).toHaveLength(lockedCount);
  },
);

it('explains a locked tool when its tile is pressed', async () => {
  const app = await createTestApp();
  await app.signIn(buildDriver({ entitlements: ['checkin'] }));
  await renderApp(app);

  await userEvent.press(screen.getByText('ELD'));

  expect(await screen.findByRole('heading', { name: LOCKED_MESSAGE })).toBeOnTheScreen();
});

it('locks a tile when its entitlement expires without signal', async () => {
  const app = await createTestApp();
  const expiresAt = new Date(TEST_START_MS + 30_000).toISOString();
  await app.signIn(buildDriver({ entitlementExpiries: [{ name: 'checkin', expiresAt }] }));
  app.fakes.network.store.setState({ mode: 'offline' });
  await renderApp(app);

  await runAndFlush(() => app.fakes.clock.advance(60_000));

  expect(screen.getByText(LOCKED_MESSAGE)).toBeOnTheScreen();
});

it('opens from the saved sign-in when the server is unreachable', async () => {
  const app = await createTestApp();
  await app.signIn();
  app.fakes.network.store.setState({ mode: 'offline' });

  await renderApp(await app.restart());

  expect(screen.getByText('Offline. Last updated 1:12 PM.')).toBeOnTheScreen();
});
