import {Linking} from 'react-native';
import {linkSource} from '@native/linkSource';

const url = 'hindworth://share?kind=lump&assets=AAPL';

test.each([
  [url, url],
  [undefined, null],
])('the launch URL %s is returned as %s', async (launchUrl, expected) => {
  Linking.getInitialURL.mockResolvedValue(launchUrl);

  expect(await linkSource.getInitialUrl()).toBe(expected);
});

test('reports a URL that is opened while the app runs', () => {
  const listener = jest.fn();
  linkSource.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({url});

  expect(listener).toHaveBeenCalledWith(url);
});

test('unsubscribing removes the subscription', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({remove});

  linkSource.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
