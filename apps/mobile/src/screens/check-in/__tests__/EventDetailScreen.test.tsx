import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  openActivity,
  pressControl,
  renderHomeWithCheckIn,
} from '../../../test-utils/checkInScreens';
import { buildEvent } from '../../../test-utils/checkInServer';
import { runAndSettle } from '../../../test-utils/renderApp';

const MESSAGE = { title: 'New driving event', body: 'Watch the video.', eventId: 'event-1' };

async function openEvent({ events = [buildEvent()], isOffline = false } = {}) {
  const app = await openActivity({ events });
  if (isOffline) await runAndSettle(() => app.fakes.network.store.setState({ mode: 'offline' }));
  await pressControl(/Hard braking/);
  return app;
}

it.each([
  { units: 'imperial', speed: '61 mph', location: '5 mi ESE of Newton, IA' },
  { units: 'metric', speed: '98 km/h', location: '8 km ESE of Newton, IA' },
] as const)('shows speed and location in $units units', async ({ units, speed, location }) => {
  const app = await openEvent();

  await runAndSettle(() => app.runtime.preferences.store.setState({ units }));

  expect(screen.getByText(speed)).toBeOnTheScreen();
  expect(screen.getByText(location)).toBeOnTheScreen();
});

it('says that the event was removed when the fleet retracts it', async () => {
  const events = [buildEvent()];
  const app = await openEvent({ events });
  events.pop();

  await runAndSettle(() => app.server.sockets.sendUpdate({ topic: 'events' }));

  expect(screen.getByText('This event was removed')).toBeOnTheScreen();
});

describe('the viewed mark', () => {
  it('removes the badge offline', async () => {
    await openEvent({ isOffline: true });

    await pressControl('Back');

    expect(screen.getByRole('button', { name: /Hard braking/ })).not.toHaveTextContent(/New/);
  });

  it('survives a refetch while it is still queued', async () => {
    const app = await openEvent();
    await pressControl('Back');

    await runAndSettle(() => app.server.sockets.sendUpdate({ topic: 'events' }));

    expect(screen.queryByText('New')).toBeNull();
    expect(screen.getByText('New · 0')).toBeOnTheScreen();
  });
});

describe('the video', () => {
  it('is unavailable offline', async () => {
    await openEvent({ isOffline: true });

    await pressControl('Play video');

    expect(screen.getByText('Video unavailable, retry')).toBeOnTheScreen();
  });

  it('gets a fresh URL on retry', async () => {
    await openEvent();
    await pressControl('Play video');
    await fireEvent(screen.getByTestId('video-player'), 'error');

    await pressControl(/Video unavailable, retry/);

    expect(screen.getByTestId('video-player')).toHaveTextContent(/signature=2$/);
  });

  it('stops when the vehicle moves', async () => {
    const app = await openEvent();
    await pressControl('Play video');

    await runAndSettle(() => app.runtime.vehicleMotion.reportMotion('gps', true));

    expect(screen.queryByTestId('video-player')).toBeNull();
    expect(screen.getByText('Video is off while you’re driving')).toBeOnTheScreen();
  });

  it('does not resume when the vehicle stops', async () => {
    const app = await openEvent();
    await pressControl('Play video');
    await runAndSettle(() => app.runtime.vehicleMotion.reportMotion('gps', true));

    await runAndSettle(() => app.runtime.vehicleMotion.reportMotion('gps', false));

    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  });

  it('stops when another screen covers it', async () => {
    await openEvent();
    await pressControl('Play video');

    await pressControl(/Hard braking/);

    expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
  });

  it('restores alert ducking after it changes the audio session', async () => {
    const app = await openEvent();
    const restoreDucking = jest.spyOn(app.fakes.textToSpeech, 'restoreDucking');
    await pressControl('Play video');

    await fireEvent(screen.getByTestId('video-player'), 'audioSessionChange');

    expect(restoreDucking).toHaveBeenCalledTimes(1);
  });
});

describe('a comment', () => {
  it('is listed as pending when offline', async () => {
    await openEvent({ isOffline: true });
    await userEvent.paste(screen.getByLabelText('Add a comment'), 'a car cut in');

    await pressControl('Send comment');

    expect(screen.getByText('a car cut in')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it.each([
    { text: '  ', message: 'Write what happened first' },
    { text: 'x'.repeat(1001), message: 'Shorten your comment to 1000 characters' },
  ])('is refused with "$message"', async ({ text, message }) => {
    await openEvent();
    await userEvent.paste(screen.getByLabelText('Add a comment'), text);

    await pressControl('Send comment');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('is not discarded without confirmation', async () => {
    await openEvent();
    await userEvent.paste(screen.getByLabelText('Add a comment'), 'a car');

    await pressControl('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
  });
});

describe('the screen opens', () => {
  it('from "Next new event"', async () => {
    const nextEvent = buildEvent({
      id: 'event-2',
      behaviours: ['speeding'],
      occurredAt: '2027-01-07T17:02:00-06:00',
    });
    await openEvent({ events: [buildEvent(), nextEvent] });

    await pressControl('Next new event');

    expect(screen.getByRole('heading', { name: 'Yesterday, 5:02 PM' })).toBeOnTheScreen();
  });

  it('from the banner of a new event', async () => {
    const app = await renderHomeWithCheckIn({ events: [buildEvent()] });
    await runAndSettle(() => app.fakes.push.emitMessage(MESSAGE));

    await pressControl(/New driving event/);

    expect(screen.getByRole('heading', { name: 'Today, 9:14 AM' })).toBeOnTheScreen();
  });

  it('from a system notification', async () => {
    const app = await renderHomeWithCheckIn({ events: [buildEvent()] });

    await runAndSettle(() => app.fakes.notifications.pressNotification('event:event-1'));

    expect(screen.getByRole('heading', { name: 'Today, 9:14 AM' })).toBeOnTheScreen();
  });
});
