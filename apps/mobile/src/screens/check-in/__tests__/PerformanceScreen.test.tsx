import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton, pressControl, runAndFlush } from '../../../test-utils/renderApp';
import { openActivity } from '../../../test-utils/screens/checkIn';
import { buildEvent, type CheckInData } from '../../../test-utils/servers/checkInServer';

const SCORES = [
  { date: '2027-01-05', score: 0, eventCount: 4 },
  { date: '2027-01-07', score: 84, eventCount: 2 },
  { date: '2027-01-08', score: 91, eventCount: 0 },
];
const BEHAVIOUR_DATA = {
  events: [
    buildEvent({ id: 'today', behaviours: ['wide_turn'], durationSec: 12 }),
    buildEvent({ id: 'other-behaviour' }),
    buildEvent({
      id: 'first-day',
      behaviours: ['wide_turn'],
      durationSec: 20,
      occurredAt: '2026-10-11T00:00:00-05:00',
    }),
    buildEvent({
      id: 'before-range',
      behaviours: ['wide_turn'],
      occurredAt: '2026-10-10T23:59:59-05:00',
    }),
  ],
  stats: [
    { behaviour: 'hard_braking', windowStart: '2027-01-03', count: 1, totalDurationSec: 12 },
    { behaviour: 'wide_turn', windowStart: '2026-10-11', count: 1, totalDurationSec: 20 },
    { behaviour: 'wide_turn', windowStart: '2027-01-03', count: 1, totalDurationSec: 12 },
  ],
};

async function openPerformance(data: CheckInData) {
  const app = await openActivity(data);
  await pressControl('tab', /Performance/);
  return app;
}

function selectPreviousDay() {
  return fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

it('moves the requested range at midnight in the driver’s time zone', async () => {
  const app = await openPerformance({ scores: SCORES });
  const midnightMs = Date.parse('2027-01-09T00:00:00-06:00');
  await runAndFlush(() => app.fakes.clock.advance(midnightMs - app.fakes.clock.getNowMs()));

  await runAndFlush(app.runtime.liveUpdates.catchUp);

  expect(app.server.getRequests('GET /scores').at(-1)?.url.search).toBe(
    '?from=2026-10-12&to=2027-01-09',
  );
});

it('draws a dot for an isolated day only', async () => {
  await openPerformance({ scores: SCORES });

  expect(within(screen.getByRole('adjustable')).getAllByTestId('score-dot')).toHaveLength(1);
});

it.each([
  { daysAgo: 0, score: '91', detail: '0 events' },
  { daysAgo: 2, score: '–', detail: 'No score this day' },
  { daysAgo: 3, score: '0', detail: '4 events' },
])('shows $score and "$detail" for $daysAgo days ago', async ({ daysAgo, score, detail }) => {
  await openPerformance({ scores: SCORES });

  for (let step = 0; step < daysAgo; step += 1) await selectPreviousDay();

  expect(screen.getByTestId('selected-score')).toHaveTextContent(score);
  expect(screen.getByText(detail)).toBeOnTheScreen();
});

it.each([
  [85, 'Up 5'],
  [77, 'Down 3'],
  [80, 'No change'],
])('describes a change from 80 to %d as "%s"', async (score, expected) => {
  const previousScore = { date: '2026-12-01', score: 80, eventCount: 0 };

  await openPerformance({ scores: [previousScore, { date: '2027-01-08', score, eventCount: 0 }] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each(['online', 'offline'] as const)(
  'Behaviour Detail agrees with Performance %s',
  async (mode) => {
    const app = await openPerformance(BEHAVIOUR_DATA);
    await runAndFlush(() => app.fakes.network.store.setState({ mode }));

    await pressButton('Wide turn, 2 events, 32 sec');

    expect(screen.getByTestId('behaviour-totals')).toHaveTextContent(
      ['2', 'Events', '16 sec', 'Average', '32 sec', 'Total time'].join(''),
    );
    expect(
      screen.getByLabelText(/per week\. Oct 11: 1, (\w+ \d+: 0, ){11}This week: 1$/),
    ).toBeOnTheScreen();
    expect(await screen.findAllByRole('button', { name: /61 mph/ })).toHaveLength(2);
  },
);

it('opens Event Detail from Behaviour Detail', async () => {
  await openPerformance(BEHAVIOUR_DATA);
  await pressButton(/^Wide turn/);

  await pressButton(/Oct 11/);

  expect(screen.getByRole('heading', { name: 'Oct 11, 12:00 AM' })).toBeOnTheScreen();
});
