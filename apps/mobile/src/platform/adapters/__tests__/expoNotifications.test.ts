import { createExpoNotifications } from '../expoNotifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, LOW: 4 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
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

describe('a tap', () => {
  const response = { notification: { request: { identifier: 'watchdog' } } };

  it('that launched the app is delivered on subscription', () => {
    mockModule.getLastNotificationResponse.mockReturnValueOnce(response);
    const listener = jest.fn();

    createExpoNotifications().onPress(listener);

    expect(listener.mock.calls).toEqual([['watchdog']]);
  });

  it('is cleared on delivery, so that a later subscription does not repeat it', () => {
    createExpoNotifications().onPress(jest.fn());
    const [emitResponse] = mockModule.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(response);

    expect(mockModule.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
