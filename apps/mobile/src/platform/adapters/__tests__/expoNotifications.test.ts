import { createExpoNotifications } from '../expoNotifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, LOW: 4 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mockModule = jest.requireMock('expo-notifications');

beforeEach(() => jest.clearAllMocks());

it('schedules a delayed alert with sound under its own ID, so that the next one replaces it', async () => {
  const notification = { id: 'watchdog', title: 'Stopped', body: '', delayMs: 60_000 };

  await createExpoNotifications().schedule({ ...notification, channel: 'alerts' });

  expect(mockModule.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'watchdog',
    content: { sound: true },
    trigger: { type: 'timeInterval', seconds: 60, channelId: 'alerts' },
  });
});

it('creates a channel before the prompt, which Android 13 needs', async () => {
  await createExpoNotifications().requestPermission();

  expect(mockModule.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    mockModule.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('cancels both the scheduled and the shown notification', async () => {
  await createExpoNotifications().cancel('watchdog');

  expect(mockModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('watchdog');
  expect(mockModule.dismissNotificationAsync).toHaveBeenCalledWith('watchdog');
});
