import { screen, userEvent, within } from '@testing-library/react-native';

import { pressButton, renderApp, runAndFlush } from '../../../../test-utils/renderApp';
import { createAppWithSchedule } from '../../../../test-utils/scenarios/dutyLog';
import { createTestApp } from '../../../../test-utils/testApp';
import { LIGHT_COLORS } from '../../../../theme/colors';

const WORKDAY = 'OFF 12, ON 0:30, D 4:30, OFF 0:45, D 2:15, ON 0:42';

async function openHours(schedule: string) {
  const app = await createAppWithSchedule(schedule);
  await renderApp(app);
  await userEvent.press(screen.getByText('ELD'));
  return app;
}

async function openExplanation(schedule: string) {
  await openHours(schedule);
  await pressButton(/You can drive/);
}

it('shows live hours on the Home tile', async () => {
  const app = await createAppWithSchedule(WORKDAY);
  await renderApp(app);

  await runAndFlush(() => app.fakes.clock.advance(60_000));

  expect(screen.getByRole('button', { name: /ELD/ })).toHaveTextContent(
    /On Duty since 1:30 PM.*4:15Drive left5:17Window left62:02Cycle left/u,
  );
});

it('shows the four timers', async () => {
  await openHours(WORKDAY);

  expect(screen.getAllByRole('timer').map(({ props }) => props['aria-label'])).toEqual([
    'Drive left 4 hours 15 minutes',
    'Window left 5 hours 18 minutes',
    'Cycle left 62 hours 3 minutes',
    'Break due in 8 hours',
  ]);
});

it('shows the start of the status in home terminal time', async () => {
  await openHours(WORKDAY);

  expect(screen.getByText('Since 1:30 PM CST')).toBeOnTheScreen();
});

it.each([
  { driven: '4:29', value: '0:31', color: LIGHT_COLORS.text },
  { driven: '4:30', value: '0:30', color: LIGHT_COLORS.warning },
  { driven: '5:00', value: '0:00', color: LIGHT_COLORS.danger },
])('shows $value of driving left in $color', async ({ driven, value, color }) => {
  await openHours(`D 6, OFF 1, D ${driven}`);

  const timer = screen.getByRole('timer', { name: /^Drive left/ });
  expect(within(timer).getByText(value)).toHaveStyle({ color });
});

it('pulses only the timer that has 30 minutes left', async () => {
  await openHours('D 6, OFF 1, D 4:30');

  expect(screen.getAllByTestId('warning-pulse', { includeHiddenElements: true })).toHaveLength(1);
});

it('pages to the previous day and its violation', async () => {
  await openHours('D 8:30, OFF 20:12');

  await pressButton('Previous day');

  expect(screen.getByRole('img', { name: /January 7.*Driving 8 hours 30/ })).toBeOnTheScreen();
  expect(screen.getByText('Drove without a 30-minute break')).toBeOnTheScreen();
  expect(screen.getByText('5:30 PM to 6:00 PM')).toBeOnTheScreen();
});

it('does not page to a day before the first record', async () => {
  await openHours('ON 2');

  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

it('reduces to the first limit, with no controls, while the vehicle moves', async () => {
  const app = await openHours('ON 9, D 3');

  await runAndFlush(() => app.runtime.vehicleMotion.reportMotion('gps', true));

  expect(screen.getByRole('timer')).toHaveAccessibleName('Window left 2 hours');
  expect(screen.queryByRole('button', { name: 'Change status' })).toBeNull();
});

it('shows no timer and no grid while the log is not downloaded', async () => {
  const app = await createTestApp();
  app.server.route('GET /duty', () => new Response(null, { status: 503 }));
  await app.signIn();
  await renderApp(app);

  await userEvent.press(screen.getByText('ELD'));

  expect(await screen.findByText('Your hours are unknown')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
  expect(screen.queryByRole('img', { name: /Duty graph/ })).toBeNull();
});

describe('the explanation', () => {
  it('says when the window closes', async () => {
    await openExplanation(WORKDAY);

    expect(screen.getByText(/^Your window is 5:30 AM to 7:30 PM CST\./)).toBeOnTheScreen();
  });

  it('says when a split completes and the hours it gives', async () => {
    await openExplanation('D 7, SB 8, D 4, OFF 1');

    expect(screen.getByText('3:12 PM CST')).toBeOnTheScreen();
    expect(screen.getByText('7 h to drive, 10 h window')).toBeOnTheScreen();
  });
});

describe('adverse driving conditions', () => {
  async function openDeclarationForm() {
    await openExplanation(WORKDAY);
    await pressButton(/Adverse driving conditions/);
  }

  async function declareConditions() {
    await openDeclarationForm();
    await userEvent.press(screen.getByText('Snow or ice'));
    await pressButton('Declare and add 2 hours');
    await screen.findByRole('button', { name: 'Withdraw declaration' });
  }

  it('need a note', async () => {
    await openDeclarationForm();

    await pressButton('Declare and add 2 hours');

    expect(await screen.findByText(/at least 4 characters/)).toBeOnTheScreen();
  });

  it('add 2 hours once declared', async () => {
    await declareConditions();

    expect(screen.getByText('You can drive 6 h 15 min.')).toBeOnTheScreen();
  });

  it('can be withdrawn', async () => {
    await declareConditions();

    await pressButton('Withdraw declaration');
    await pressButton('Withdraw');

    expect(await screen.findByText('You can drive 4 h 15 min.')).toBeOnTheScreen();
  });
});
