import InAppReview from 'react-native-in-app-review';
import type {ReviewPrompter} from '@interfaces/services';

export const reviewPrompter: ReviewPrompter = {
  async requestReview(): Promise<void> {
    try {
      await InAppReview.RequestInAppReview();
    } catch {
      // Expected without the Play Store, or when no iOS scene is active.
    }
  },
};
