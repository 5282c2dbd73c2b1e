import InAppReview from 'react-native-in-app-review';
import {reviewPrompter} from '@native/reviewPrompter';

jest.mock('react-native-in-app-review', () => ({
  RequestInAppReview: jest.fn(),
}));

test("requests the platform's review prompt", async () => {
  await reviewPrompter.requestReview();

  expect(InAppReview.RequestInAppReview).toHaveBeenCalled();
});

test('resolves when the store is unavailable', async () => {
  InAppReview.RequestInAppReview.mockRejectedValueOnce(
    new Error('GOOGLE_SERVICES_NOT_AVAILABLE'),
  );

  await expect(reviewPrompter.requestReview()).resolves.toBeUndefined();
});
