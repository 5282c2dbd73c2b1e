import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '@context/RuntimeContext';
import {isReviewPromptDue} from '@domain/settings';

/** Long enough to read the result first. */
const PROMPT_DELAY_MS = 2500;

interface ReviewPromptOptions {
  /** A result is showing, with no error and no sheet. */
  isResultUnobstructed: boolean;
  hasJustSaved: boolean;
}

/** Leaving the screen, for the Paywall or Share too, cancels a prompt that is waiting. */
export function useReviewPrompt({
  isResultUnobstructed,
  hasJustSaved,
}: ReviewPromptOptions): void {
  const {services, settingsStore, snackbarStore} = useRuntime();
  const isFocused = useIsFocused();
  const isErrorShown = useStore(snackbarStore, state => state.message?.isError);
  const canPrompt = isFocused && isResultUnobstructed && !isErrorShown;

  useEffect(() => {
    if (!canPrompt) {
      return undefined;
    }
    const timer = setTimeout(() => {
      const {settings, updateSettings} = settingsStore.getState();
      const now = services.clock.getNow();
      if (isReviewPromptDue(settings, hasJustSaved, now)) {
        updateSettings({ratePromptShownAt: now.toISOString()});
        services.reviewPrompter.requestReview();
      }
    }, PROMPT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPrompt, hasJustSaved, services, settingsStore]);
}
