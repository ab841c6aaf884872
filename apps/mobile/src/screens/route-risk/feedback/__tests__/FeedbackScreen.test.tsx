import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, renderApp, runAndFlush } from '../../../../test-utils/renderApp';
import { createRouteRiskApp } from '../../../../test-utils/scenarios/routeRisk';
import { openRoadConditions } from '../../../../test-utils/screens/hazardMap';

const COMMENT_LABEL = 'Comment (optional)';

async function openFeedback() {
  const app = await createRouteRiskApp();
  const records = app.server.acceptBatches('POST /feedback');
  await openRoadConditions(app);
  await pressButton('Give feedback');
  return { app, records };
}

async function sendRating() {
  await userEvent.press(screen.getByRole('radio', { name: /^4 stars/ }));
  await pressButton('Send feedback');
}

it('sends the rating and the trimmed comment for the feature that opened it', async () => {
  const { records } = await openFeedback();
  await userEvent.paste(screen.getByLabelText(COMMENT_LABEL), ' The ice report was right. ');

  await sendRating();

  expect(records).toMatchObject([
    { feature: 'road_conditions', rating: 4, text: 'The ice report was right.' },
  ]);
  expect(screen.getByText('Feedback sent')).toBeOnTheScreen();
});

it('requires a rating', async () => {
  const { records } = await openFeedback();

  await pressButton('Send feedback');

  expect(screen.getByText('Choose a rating from 1 to 5 stars')).toBeOnTheScreen();
  expect(records).toEqual([]);
});

it('requires a feature when opened from Settings', async () => {
  await renderApp(await createRouteRiskApp());
  await pressButton('Settings');
  await pressButton(/Send feedback/);

  await sendRating();

  expect(screen.getByText('Choose what your feedback is about')).toBeOnTheScreen();
});

it('rejects a comment over the length limit', async () => {
  await openFeedback();
  await userEvent.paste(screen.getByLabelText(COMMENT_LABEL), 'a'.repeat(2001));

  await sendRating();

  expect(screen.getByText('Shorten your comment to 2000 characters')).toBeOnTheScreen();
});

it('shows feedback as saved while there is no signal', async () => {
  const { app } = await openFeedback();
  await runAndFlush(() => app.fakes.network.store.setState({ mode: 'offline' }));

  await sendRating();

  expect(screen.getByText('Feedback saved')).toBeOnTheScreen();
});

it('keeps the comment when the phone cannot store it', async () => {
  const { app } = await openFeedback();
  await userEvent.paste(screen.getByLabelText(COMMENT_LABEL), 'Too late');
  jest.spyOn(app.database, 'runTransaction').mockRejectedValue(new Error('disk is full'));

  await sendRating();

  expect(screen.getByText(/free storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Too late');
});

it('asks before discarding a comment', async () => {
  await openFeedback();
  await userEvent.paste(screen.getByLabelText(COMMENT_LABEL), 'Too late');

  await pressButton('Close');

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});
