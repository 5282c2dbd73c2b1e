import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from '@native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const monitor = createNetworkMonitor('https://api.invalid');
const [configuration] = NetInfo.configure.mock.lastCall;

test("reachability polls the app's own server", () => {
  expect(configuration.reachabilityUrl).toBe('https://api.invalid/health');
});

test.each([200, 429, 503])('status %d counts as reachable', async status => {
  expect(await configuration.reachabilityTest({status})).toBe(true);
});

test('unknown reachability stays null', () => {
  const listener = jest.fn();
  monitor.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({
    type: 'wifi',
    isConnected: true,
    isInternetReachable: null,
  });

  expect(listener).toHaveBeenCalledWith({
    isConnected: true,
    isInternetReachable: null,
  });
});
