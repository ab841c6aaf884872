import { screen } from '@testing-library/react-native';

import { buildDefect, buildInspection } from '../../../../test-utils/builders/inspections';
import { TEST_SIGNATURE } from '../../../../test-utils/builders/signature';
import { pressButton, runAndFlush } from '../../../../test-utils/renderApp';
import {
  openForm,
  openInspections,
  passAndSubmit,
} from '../../../../test-utils/screens/inspections';
import { buildErrorResponse } from '../../../../test-utils/servers/fakeServer';
import { serveInspections } from '../../../../test-utils/servers/inspectionServer';

it('offers a retry when the first download fails', async () => {
  const app = await openInspections();
  await screen.findByText('Can’t load past inspections');
  serveInspections(app.server);

  await pressButton('Retry');

  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
});

it('keeps the list under a banner when a later download fails', async () => {
  const app = await openInspections({ inspections: [buildInspection()] });

  await runAndFlush(() => {
    app.fakes.network.store.setState({ mode: 'offline' });
    app.runtime.liveUpdates.catchUp();
  });

  expect(screen.getByText(/Offline. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Pre-trip · Unit 214')).toBeOnTheScreen();
});

it('does not call a server error offline', async () => {
  const app = await openInspections({ inspections: [buildInspection()] });
  app.server.route('GET /inspections', () => buildErrorResponse(500));

  await runAndFlush(app.runtime.liveUpdates.catchUp);

  expect(screen.getByText('This may be out of date')).toBeOnTheScreen();
});

it('sends a rejected inspection again from its detail', async () => {
  const app = await openForm();
  app.server.route('POST /inspections', () => buildErrorResponse(400));
  await passAndSubmit();
  await pressButton(/Not accepted/);
  const records = app.server.acceptBatches('POST /inspections');

  await pressButton('Send again');

  expect(records).toHaveLength(1);
});

it('shows the photo and signature of an inspection from another phone', async () => {
  const inspection = buildInspection({ defects: [buildDefect({ photoKeys: ['photo'] })] });
  const app = await openInspections({ inspections: [inspection] });
  app.server.route('GET /inspections/:id', () => ({ ...inspection, signature: TEST_SIGNATURE }));
  app.server.route('GET /defects/:id/photos', () => [{ key: 'photo', url: 'https://s3.test/1' }]);

  await pressButton(/Pre-trip · Unit 214/);

  expect(await screen.findByTestId('defect-photo')).toHaveProp('source', [
    { uri: 'https://s3.test/1', cacheKey: 'photo' },
  ]);
  expect(await screen.findByLabelText('Signature of Test Driver')).toBeOnTheScreen();
});

it('says so when a signature cannot be downloaded', async () => {
  await openInspections({ inspections: [buildInspection()] });

  await pressButton(/Pre-trip · Unit 214/);

  expect(await screen.findByText('The signature isn’t saved on this phone')).toBeOnTheScreen();
});
