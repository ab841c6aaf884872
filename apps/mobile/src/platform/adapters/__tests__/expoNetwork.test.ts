import { expoNetwork } from '../expoNetwork';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const WIFI = { ...CELLULAR, type: 'WIFI' };
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false };
const DISCONNECTED = { type: 'NONE', isConnected: false, isInternetReachable: false };

function emitNetworkStates(states: object[]) {
  const [nativeListener] = jest.requireMock('expo-network').addNetworkStateListener.mock.lastCall;
  states.forEach((state) => nativeListener({ ...state }));
}

it('reports a repeated state once', () => {
  const listener = jest.fn();
  expoNetwork.onChange(listener);

  emitNetworkStates([CELLULAR, CELLULAR, CELLULAR]);

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  { change: 'a lost connection', states: [CELLULAR, DISCONNECTED], isConnected: false },
  { change: 'a regained connection', states: [DISCONNECTED, CELLULAR], isConnected: true },
  { change: 'a change of network type', states: [WIFI, CELLULAR], isConnected: true },
  { change: 'a captive portal sign-in', states: [CAPTIVE_WIFI, WIFI], isConnected: true },
])('reports $change', ({ states, isConnected }) => {
  const listener = jest.fn();
  expoNetwork.onChange(listener);

  emitNetworkStates(states);

  expect(listener).toHaveBeenNthCalledWith(2, isConnected);
});
