import { act, screen } from '@testing-library/react-native';

import { buildDutyHistory } from '../../../../test-utils/builders/logEvents';
import { pressButton } from '../../../../test-utils/renderApp';
import { openDutyLog } from '../../../../test-utils/screens/dutyLog';

beforeEach(async () => {
  const app = await openDutyLog(
    buildDutyHistory([
      ['ON', 24],
      ['SB', 10 * 24],
    ]),
  );
  await act(() => app.runtime.dutyLog.deleteLocalData());
  for (let daysBack = 0; daysBack < 7; daysBack += 1) await pressButton('Previous day');
});

it('does not page to a deleted day', () => {
  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

it('pages further back after the download', async () => {
  await pressButton('Download');

  expect(
    await screen.findByRole('button', { name: 'Previous day', disabled: false }),
  ).toBeEnabled();
});
