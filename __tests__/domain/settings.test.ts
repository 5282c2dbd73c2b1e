import {DEFAULT_SETTINGS, isReviewPromptDue} from '@domain/settings';

const NOW = new Date('2027-05-01T10:00:00Z');

test.each([
  [2, false],
  [3, true],
])('after %d results, the review prompt is due: %s', (calcCount, expected) => {
  expect(isReviewPromptDue({...DEFAULT_SETTINGS, calcCount}, false, NOW)).toBe(
    expected,
  );
});

test('the review prompt is due after the first save', () => {
  expect(isReviewPromptDue(DEFAULT_SETTINGS, true, NOW)).toBe(true);
});

test.each([
  ['just under 120 days', false, '2027-01-01T10:00:01Z'],
  ['120 days', true, '2027-01-01T10:00:00Z'],
])(
  '%s after a review prompt, the next is due: %s',
  (_description, expected, ratePromptShownAt) => {
    expect(
      isReviewPromptDue({...DEFAULT_SETTINGS, ratePromptShownAt}, true, NOW),
    ).toBe(expected);
  },
);
