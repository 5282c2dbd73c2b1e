import {getLocalServerUrl} from '../../dev/phone/localServerUrl';

test.each([
  [
    'a simulator',
    'http://localhost:8081/dev/index.bundle?platform=ios',
    'http://localhost:8080',
  ],
  [
    'an emulator',
    'http://10.0.2.2:8081/dev/index.bundle?platform=android',
    'http://10.0.2.2:8080',
  ],
  [
    'an iPhone',
    'http://192.168.1.20:8081/dev/index.bundle',
    'http://192.168.1.20:8080',
  ],
  [
    'an embedded bundle',
    'file:///Hindworth.app/main.jsbundle',
    'http://localhost:8080',
  ],
])('derives the server URL for %s', (_target, bundleUrl, expected) => {
  expect(getLocalServerUrl(bundleUrl)).toBe(expected);
});
