import { createTestApp } from '../../../test-utils/testApp';

const mockLoadGazetteer = jest.fn(() => ({ placesByState: {} }));
jest.mock('../../../../assets/gazetteer.json', () => mockLoadGazetteer());

it('does not load the gazetteer when the app starts with a signed-in driver', async () => {
  const app = await createTestApp();
  await app.signIn();

  await app.restart();

  expect(mockLoadGazetteer).not.toHaveBeenCalled();
});
