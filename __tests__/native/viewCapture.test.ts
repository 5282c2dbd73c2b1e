import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {viewCapture} from '@native/viewCapture';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const view = {};
const size = {width: 1080, height: 1350};

test.each([
  ['ios', 2, 540, 675],
  ['ios', 3, 360, 450],
  ['android', 2.625, 1080, 1350],
])(
  'on %s at density %d, 1080 by 1350 pixels is %d by %d units',
  async (platform, density, width, height) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);

    await viewCapture.capturePng(view, size);

    expect(captureRef).toHaveBeenLastCalledWith(view, {
      format: 'png',
      result: 'tmpfile',
      width,
      height,
    });
  },
);

test.each([
  ['ios', '/cache/card.png'],
  ['android', 'file:///cache/card.png'],
])('returns a file URI on %s', async (platform, location) => {
  jest.replaceProperty(Platform, 'OS', platform);
  captureRef.mockResolvedValue(location);

  expect(await viewCapture.capturePng(view, size)).toBe(
    'file:///cache/card.png',
  );
});
