import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {GradientView} from '@native/GradientView';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

const cardStyle = {borderRadius: 20, padding: 16};

async function renderGradient() {
  await render(
    <GradientView colors={['#33327D', '#1E1D4F']} style={cardStyle}>
      <Text>Content</Text>
    </GradientView>,
  );
  return screen.root.queryAll(({type}) => type === 'LinearGradient')[0];
}

test('draws from the top left corner to the bottom right corner', async () => {
  const gradient = await renderGradient();

  expect(gradient.props).toMatchObject({
    colors: ['#33327D', '#1E1D4F'],
    start: {x: 0, y: 0},
    end: {x: 1, y: 1},
  });
});

test("clips the gradient to the style's radius", async () => {
  const gradient = await renderGradient();

  expect(gradient.parent).toHaveStyle({borderRadius: 20, overflow: 'hidden'});
});

test('pads the content and not the gradient', async () => {
  const gradient = await renderGradient();

  expect(screen.getByText('Content').parent).toHaveStyle({padding: 16});
  expect(gradient).not.toHaveStyle({padding: 16});
});
