import { screen, userEvent } from '@testing-library/react-native';

import { buildDefect } from '../../../../test-utils/builders/inspections';
import { pressButton, pressControl, runAndFlush } from '../../../../test-utils/renderApp';
import { openForm } from '../../../../test-utils/screens/inspections';

async function openTireDefect() {
  const app = await openForm();
  await pressControl('radio', 'Tires: defect');
  return app;
}

it('keeps a defect when the other items are marked OK', async () => {
  await openTireDefect();

  await pressButton('Mark the other 10 OK');

  expect(screen.getByRole('radio', { name: 'Tires: defect' })).toBeChecked();
  expect(screen.getByText('11 of 11')).toBeOnTheScreen();
});

it('leaves an item with an open defect unanswered when the others are marked OK', async () => {
  await openForm([buildDefect({ component: 'tires' })]);

  await pressButton('Mark the other 10 OK');

  expect(screen.getByRole('radio', { name: 'Tires: OK' })).not.toBeChecked();
  expect(screen.getByText('Earlier defect not repaired')).toBeOnTheScreen();
});

it.each([
  ['Keep defect', 'Tires: defect'],
  ['Mark OK', 'Tires: OK'],
])('confirms OK on a described defect, where "%s" selects "%s"', async (answer, expectedName) => {
  await openTireDefect();
  await userEvent.paste(screen.getByLabelText('Tires: what’s wrong?'), 'Worn');

  await pressControl('radio', 'Tires: OK');
  await pressButton(answer);

  expect(await screen.findByRole('radio', { name: expectedName })).toBeChecked();
});

it('changes a defect without a note or photo to OK at once', async () => {
  await openTireDefect();

  await pressControl('radio', 'Tires: OK');

  expect(screen.getByRole('radio', { name: 'Tires: OK' })).toBeChecked();
});

it('leads to Settings when camera access is denied', async () => {
  const app = await openTireDefect();
  app.fakes.imagePicker.store.setState({ hasCameraAccess: false });

  await pressButton('Tires: take a photo');
  await pressButton('Open Settings');

  expect(app.fakes.appLifecycle.store.getState().settingsOpenCount).toBe(1);
});

it('disables the submission until a photo is saved', async () => {
  const app = await openTireDefect();
  let finishSaving = () => {};
  const pendingSave = new Promise<void>((resolve) => (finishSaving = resolve));
  jest.spyOn(app.fakes.photoStorage, 'savePhoto').mockReturnValue(pendingSave);

  await pressButton('Tires: take a photo');
  const pendingButton = screen.queryByRole('button', { name: 'Adding photos…', disabled: true });
  await runAndFlush(finishSaving);

  expect(pendingButton).not.toBeNull();
  expect(screen.getByRole('button', { name: 'Submit inspection' })).toBeEnabled();
});

it('offers no fifth photo', async () => {
  await openTireDefect();

  await pressButton('Tires: choose photos');
  await pressButton('Tires: choose photos');

  expect(screen.getByText('4 of 4 photos')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Tires: take a photo' })).toBeNull();
});

it('removes a photo', async () => {
  await openTireDefect();
  await pressButton('Tires: choose photos');

  await pressButton('Tires: photo 1');
  await pressButton('Remove photo');

  expect(await screen.findByText('1 of 4 photos')).toBeOnTheScreen();
});
