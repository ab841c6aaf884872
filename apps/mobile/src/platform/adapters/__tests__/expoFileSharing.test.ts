import { shareAsync } from 'expo-sharing';

import { createExpoFileSharing } from '../expoFileSharing';

const mockContents = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent, name) => ({
    uri: `${parent}/${name}`,
    exists: mockContents.size > 0,
    create: jest.fn(),
    delete: () => mockContents.clear(),
  })),
  File: jest.fn((directory, name) => ({
    uri: `${directory.uri}/${name}`,
    create: jest.fn(),
    write: (content: string) => mockContents.set(name, content),
  })),
}));

it('shares the cached file as CSV', async () => {
  await createExpoFileSharing().shareCsvFile({ name: 'log.csv', content: 'a\r' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/log.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('keeps only the latest shared file', async () => {
  const { shareCsvFile } = createExpoFileSharing();
  await shareCsvFile({ name: 'first.csv', content: 'a\r' });

  await shareCsvFile({ name: 'second.csv', content: 'b\r' });

  expect([...mockContents]).toEqual([['second.csv', 'b\r']]);
});
