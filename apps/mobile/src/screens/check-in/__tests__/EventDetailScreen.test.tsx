import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressButton, runAndFlush } from '../../../test-utils/renderApp';
import { openActivity } from '../../../test-utils/screens/checkIn';
import { buildEvent } from '../../../test-utils/servers/checkInServer';

async function openEvent({ events = [buildEvent()], isOffline = false } = {}) {
  const app = await openActivity({ events });
  if (isOffline) await runAndFlush(() => app.fakes.network.store.setState({ mode: 'offline' }));
  await pressButton(/Hard braking/);
  return app;
}

it.each([
  { units: 'imperial', speed: '61 mph', location: '5 mi ESE of Newton, IA' },
  { units: 'metric', speed: '98 km/h', location: '8 km ESE of Newton, IA' },
] as const)('shows speed and location in $units units', async ({ units, speed, location }) => {
  const app = await openEvent();

  await runAndFlush(() => app.runtime.preferences.store.setState({ units }));

  expect(screen.getByText(speed)).toBeOnTheScreen();
  expect(screen.getByText(location)).toBeOnTheScreen();
});

it('says that the event was removed when the fleet retracts it', async () => {
  const events = [buildEvent()];
  const app = await openEvent({ events });
  events.pop();

  await runAndFlush(() => app.server.sockets.sendUpdate({ topic: 'events' }));

  expect(screen.getByText('This event was removed')).toBeOnTheScreen();
});

it('shows a saved event under a banner when offline', async () => {
  await openEvent({ isOffline: true });

  expect(screen.getByText(/^Offline\. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('5 mi ESE of Newton, IA')).toBeOnTheScreen();
});

describe('the viewed mark', () => {
  it('removes the badge offline', async () => {
    await openEvent({ isOffline: true });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Hard braking/ })).not.toHaveTextContent(/New/);
  });

  it('survives a refetch while it is still queued', async () => {
    const app = await openEvent();
    await pressButton('Back');

    await runAndFlush(() => app.server.sockets.sendUpdate({ topic: 'events' }));

    expect(screen.queryByText('New')).toBeNull();
    expect(screen.getByText('New · 0')).toBeOnTheScreen();
  });
});

describe('the video', () => {
  it('is unavailable offline', async () => {
    await openEvent({ isOffline: true });

    await pressButton('Play video');

    expect(screen.getByText('Video unavailable, retry')).toBeOnTheScreen();
  });

  it('gets a fresh URL on retry', async () => {
    await openEvent();
    await pressButton('Play video');
    await fireEvent(screen.getByTestId('video-player'), 'error');

    await pressButton(/Video unavailable, retry/);

    expect(screen.getByTestId('video-player')).toHaveTextContent(/signature=2$/);
  });

  it('stops when the vehicle moves', async () => {
    const app = await openEvent();
    await pressButton('Play video');

    await runAndFlush(() => app.runtime.vehicleMotion.reportMotion('gps', true));

    expect(screen.queryByTestId('video-player')).toBeNull();
    expect(screen.getByText('Video is off while you’re driving')).toBeOnTheScreen();
  });

  it('is off at speed without Driving Mode or a recorder', async () => {
    const app = await openActivity({ events: [buildEvent()] });
    await runAndFlush(() => app.fakes.vehicle.drive({ speedMph: 55, durationSec: 20 }));

    await pressButton(/Hard braking/);

    expect(screen.getByText('Video is off while you’re driving')).toBeOnTheScreen();
  });

  it('does not resume when the vehicle stops', async () => {
    const app = await openEvent();
    await pressButton('Play video');
    await runAndFlush(() => app.runtime.vehicleMotion.reportMotion('gps', true));

    await runAndFlush(() => app.runtime.vehicleMotion.reportMotion('gps', false));

    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  });

  it('stops when another screen covers it', async () => {
    await openEvent();
    await pressButton('Play video');

    await pressButton(/Hard braking/);

    expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
  });

  it('restores alert ducking after it changes the audio session', async () => {
    const app = await openEvent();
    const restoreDucking = jest.spyOn(app.fakes.textToSpeech, 'restoreDucking');
    await pressButton('Play video');

    await fireEvent(screen.getByTestId('video-player'), 'audioSessionChange');

    expect(restoreDucking).toHaveBeenCalledTimes(1);
  });
});

describe('a comment', () => {
  it('is listed as pending when offline', async () => {
    await openEvent({ isOffline: true });
    await userEvent.paste(screen.getByLabelText('Add a comment'), 'a car cut in');

    await pressButton('Send comment');

    expect(screen.getByText('a car cut in')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it.each([
    { text: '  ', message: 'Write what happened first' },
    { text: 'x'.repeat(1001), message: 'Shorten your comment to 1000 characters' },
  ])('is refused with "$message"', async ({ text, message }) => {
    await openEvent();
    await userEvent.paste(screen.getByLabelText('Add a comment'), text);

    await pressButton('Send comment');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('is not discarded without confirmation', async () => {
    await openEvent();
    await userEvent.paste(screen.getByLabelText('Add a comment'), 'a car');

    await pressButton('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
  });
});

it('opens the next new event', async () => {
  const nextEvent = buildEvent({
    id: 'event-2',
    behaviours: ['speeding'],
    occurredAt: '2027-01-07T17:02:00-06:00',
  });
  await openEvent({ events: [buildEvent(), nextEvent] });

  await pressButton('Next new event');

  expect(screen.getByRole('heading', { name: 'Yesterday, 5:02 PM' })).toBeOnTheScreen();
});
