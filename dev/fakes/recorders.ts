import type {
  CrashReporter,
  PixelSize,
  ReviewPrompter,
  ViewCapture,
} from '@interfaces/services';

export interface FakeReviewPrompter extends ReviewPrompter {
  requestCount: number;
}

export function createFakeReviewPrompter(): FakeReviewPrompter {
  const prompter: FakeReviewPrompter = {
    requestCount: 0,
    requestReview: async () => {
      prompter.requestCount += 1;
    },
  };
  return prompter;
}

export interface FakeCrashReporter extends CrashReporter {
  errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return {errors, reportError: error => errors.push(error)};
}

export interface FakeViewCapture extends ViewCapture {
  /** The requested size of each capture. */
  sizes: PixelSize[];
}

export function createFakeViewCapture(): FakeViewCapture {
  const sizes: PixelSize[] = [];
  return {
    sizes,
    capturePng: async (_view, size) => {
      sizes.push(size);
      return `file:///captures/${sizes.length}.png`;
    },
  };
}
