import { render, screen } from '@testing-library/react-native';

import { RuntimeContext } from '../../../../hooks/useRuntime';
import { createAppWithSchedule } from '../../../../test-utils/scenarios/dutyLog';
import type { TestApp } from '../../../../test-utils/testApp';
import { DriveTimePill } from '../DriveTimePill';

function renderPill({ runtime }: TestApp) {
  return render(
    <RuntimeContext value={runtime}>
      <DriveTimePill />
    </RuntimeContext>,
  );
}

it.each([
  ['D 4, OFF 1, D 2:45', 'Drive left 4:15'],
  ['D 5:20', 'Break due in 2:40'],
  ['ON 12, D 1', 'Window left 1:00'],
])('shows the first limit after %s', async (schedule, expected) => {
  await renderPill(await createAppWithSchedule(schedule));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('is absent without the ELD entitlement', async () => {
  const app = await createAppWithSchedule('ON 1');
  app.fakes.entitlements.expireEntitlement('eld');

  await renderPill(app);

  expect(screen.queryByRole('timer')).toBeNull();
});
