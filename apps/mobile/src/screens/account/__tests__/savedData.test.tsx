import { screen } from '@testing-library/react-native';

import { SECOND_DRIVER } from '../../../test-utils/builders/driver';
import { pressButton, runAndFlush } from '../../../test-utils/renderApp';
import { renderHomeWithCheckIn } from '../../../test-utils/screens/checkIn';
import { buildEvent } from '../../../test-utils/servers/checkInServer';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';

/** The server fails afterwards, so only saved data can show the event again. */
async function renderHomeWithSavedEvent() {
  const app = await renderHomeWithCheckIn({ events: [buildEvent()] });
  await screen.findByText('1 new');
  app.server.route('GET /events', () => buildErrorResponse(500));
  return app;
}

it('shows the next driver none of the previous driver’s saved events', async () => {
  const app = await renderHomeWithSavedEvent();

  await runAndFlush(app.runtime.session.signOut);
  await runAndFlush(() => app.signIn(SECOND_DRIVER));

  expect(await screen.findByText('Check-in')).toBeOnTheScreen();
  expect(screen.queryByText('1 new')).not.toBeOnTheScreen();
});

it('forgets saved events on Delete local data', async () => {
  await renderHomeWithSavedEvent();

  for (const name of ['Settings', /Delete local data/, 'Delete']) await pressButton(name);
  await screen.findByText('Local data deleted');
  await pressButton('Back');

  expect(await screen.findByText('Check-in')).toBeOnTheScreen();
  expect(screen.queryByText('1 new')).not.toBeOnTheScreen();
});
