import {createDeviceStore} from '@context/stores/deviceStore';
import {createFakeClock} from '../../../dev/fakes/fakeClock';
import {NOW} from '../../support/domainBuilders';

test.each([
  [true, true, false],
  [true, null, false],
  [null, null, false],
  [true, false, true],
  [false, null, true],
])(
  'isConnected=%s and isInternetReachable=%s give isOffline=%s',
  (isConnected, isInternetReachable, expected) => {
    const store = createDeviceStore(createFakeClock(NOW));

    store.getState().setNetworkState({isConnected, isInternetReachable});

    expect(store.getState().isOffline).toBe(expected);
  },
);

test('today advances at local midnight', () => {
  const clock = createFakeClock('2027-01-08T23:59:59');
  const store = createDeviceStore(clock);
  clock.advanceBy(1000);

  store.getState().refreshToday();

  expect(store.getState().today).toBe('2027-01-09');
});
