import { createApiClient } from '../client';
import { NetworkError } from '../errors';

it.each([200, 202])('rejects a truncated HTTP %i body with NetworkError', async (status) => {
  const api = createApiClient({
    baseUrl: 'https://api.test',
    fetch: async () => new Response('{"id": "', { status }),
    getToken: async () => null,
    onStatus: jest.fn(),
  });

  await expect(api.GET('/me')).rejects.toThrow(NetworkError);
});
