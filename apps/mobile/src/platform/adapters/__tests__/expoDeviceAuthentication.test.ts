import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createExpoDeviceAuthentication } from '../expoDeviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
}));

it.each([
  [SecurityLevel.NONE, false],
  [SecurityLevel.SECRET, true],
  [SecurityLevel.BIOMETRIC_STRONG, true],
])('reports security level %d as isEnrolled %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await createExpoDeviceAuthentication().isEnrolled()).toBe(expected);
});

it.each([{ success: true }, { success: false, error: 'user_cancel' }] as const)(
  'resolves to $success when the prompt has success $success',
  async (result) => {
    jest.mocked(authenticateAsync).mockResolvedValue(result);

    expect(await createExpoDeviceAuthentication().authenticate('Unlock')).toBe(result.success);
  },
);
