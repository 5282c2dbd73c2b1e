import {useState} from 'react';
import {useSettings} from '@context/RuntimeContext';
import type {HourlyRateFormState} from '@interfaces/forms';
import {useHourlyRateForm} from '../forms/useHourlyRateForm';

interface OnboardingScreenState {
  rateForm: HourlyRateFormState;
  analyticsEnabled: boolean;
  setAnalyticsEnabled: (isEnabled: boolean) => void;
  completeOnboarding: () => void;
}

export function useOnboardingScreen(): OnboardingScreenState {
  const {settings, updateSettings} = useSettings();
  const [analyticsEnabled, setAnalyticsEnabled] = useState(
    settings.analyticsEnabled,
  );
  const rateForm = useHourlyRateForm();
  return {
    rateForm,
    analyticsEnabled,
    setAnalyticsEnabled,
    completeOnboarding: () =>
      rateForm.submit(rate =>
        updateSettings({...rate, analyticsEnabled, onboarded: true}),
      ),
  };
}
