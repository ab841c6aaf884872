import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp, runAndFlush } from '../../../test-utils/renderApp';
import { openActivity, renderHomeWithCheckIn } from '../../../test-utils/screens/checkIn';
import { buildEvent, serveCheckIn } from '../../../test-utils/servers/checkInServer';
import { createTestApp } from '../../../test-utils/testApp';

const VIEWED_EVENT = buildEvent({
  id: 'event-2',
  behaviours: ['speeding'],
  viewedAt: '2027-01-08T10:00:00-06:00',
});

function scrollToEnd() {
  return runAndFlush(() => fireEvent(screen.getByTestId('event-list'), 'endReached'));
}

it('groups events by day in the driver’s time zone', async () => {
  const instants = ['2027-01-08T15:00:00Z', '2027-01-08T06:00:00Z', '2027-01-06T05:59:59Z'];

  await openActivity({
    events: instants.map((occurredAt) => buildEvent({ id: occurredAt, occurredAt })),
  });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Activity', 'Today', 'Tuesday, Jan 5']);
});

it.each(['online', 'offline'] as const)('the New filter omits viewed events %s', async (mode) => {
  const app = await openActivity({ events: [buildEvent(), VIEWED_EVENT] });
  await runAndFlush(() => app.fakes.network.store.setState({ mode }));

  await pressControl('radio', 'New · 1');

  expect(screen.getByText('Hard braking')).toBeOnTheScreen();
  expect(screen.queryByText('Speeding')).toBeNull();
});

it('loads the next page with one request', async () => {
  const app = await openActivity({ events: [buildEvent(), VIEWED_EVENT], pageSize: 1 });
  const initialRequestCount = app.server.getRequests('GET /events.*').length;

  await scrollToEnd();

  expect(await screen.findByText('Speeding')).toBeOnTheScreen();
  expect(app.server.getRequests('GET /events.*')).toHaveLength(initialRequestCount + 1);
});

it('refetches at most 4 pages after a long list is closed', async () => {
  const events = Array.from({ length: 6 }, (_, index) => buildEvent({ id: `event-${index}` }));
  const app = await openActivity({ events, pageSize: 1 });
  for (let pageCount = 1; pageCount < events.length; pageCount += 1) await scrollToEnd();
  await pressButton('Back');
  const initialRequestCount = app.server.getRequests('GET /events').length;

  await runAndFlush(() => app.server.sockets.sendUpdate({ topic: 'events' }));

  expect(app.server.getRequests('GET /events')).toHaveLength(initialRequestCount + 4);
});

it('shows an error offline when the only new event is on an unsaved page', async () => {
  const app = await openActivity({ events: [VIEWED_EVENT, buildEvent()], pageSize: 1 });
  await runAndFlush(() => app.fakes.network.store.setState({ mode: 'offline' }));

  await pressControl('radio', 'New · 1');

  expect(screen.getByText('Can’t load your events')).toBeOnTheScreen();
});

it('refetches the list when it is pulled down', async () => {
  const events = [buildEvent()];
  await openActivity({ events });
  events.push(VIEWED_EVENT);

  await runAndFlush(screen.getByTestId('event-list').props.refreshControl.props.onRefresh);

  expect(await screen.findByText('Speeding')).toBeOnTheScreen();
});

it('shows the saved list under a banner when offline', async () => {
  const app = await renderHomeWithCheckIn({ events: [buildEvent()] });
  await runAndFlush(() => app.fakes.network.store.setState({ mode: 'offline' }));

  await pressButton(/Check-in/);

  expect(screen.getByText(/^Offline\. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Hard braking')).toBeOnTheScreen();
});

describe('the cache key of a thumbnail', () => {
  function getCacheKey() {
    const thumbnail = screen.getByTestId('event-thumbnail', { includeHiddenElements: true });
    return thumbnail.props.source[0].cacheKey;
  }

  it.each([
    [
      'is kept with a new signed URL',
      { thumbnailUrl: 'https://storage.test/2' },
      'thumbnail.jpg:etag-1',
    ],
    ['changes with a replaced image', { thumbnailEtag: 'etag-2' }, 'thumbnail.jpg:etag-2'],
  ])('%s', async (_title, overrides, expectedKey) => {
    const events = [buildEvent({ thumbKey: 'thumbnail.jpg', thumbnailEtag: 'etag-1' })];
    const app = await openActivity({ events });
    events[0] = buildEvent(overrides);

    await runAndFlush(() => app.server.sockets.sendUpdate({ topic: 'events' }));

    expect(getCacheKey()).toBe(expectedKey);
  });
});

it('loads the list on Retry after a server error', async () => {
  const app = await createTestApp();
  await app.signIn();
  await renderApp(app);
  await pressButton(/Check-in/);
  serveCheckIn(app.server, { events: [buildEvent()] });

  await pressButton('Retry');

  expect(await screen.findByText('Hard braking')).toBeOnTheScreen();
});

it('updates the count on Home after a live update', async () => {
  const events = [buildEvent()];
  const app = await renderHomeWithCheckIn({ events });
  events.push(buildEvent({ id: 'event-2' }));

  await runAndFlush(() => app.server.sockets.sendUpdate({ topic: 'events' }));

  expect(screen.getByText('2 new')).toBeOnTheScreen();
});
