import {useState} from 'react';
import {useSettings} from '@context/RuntimeContext';
import type {Settings} from '@domain/settings';
import type {HourlyRateEditor} from '@interfaces/forms';
import {useHourlyRateForm} from './useHourlyRateForm';

export function useHourlyRateEditor(): HourlyRateEditor {
  const {settings, updateSettings} = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const form = useHourlyRateForm();

  function applyChanges(changes: Partial<Settings>): void {
    updateSettings(changes);
    setIsOpen(false);
  }

  return {
    form,
    isOpen,
    open: () => {
      form.reset();
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    save: () => form.submit(applyChanges),
    clear:
      settings.hourlyRate === null
        ? null
        : () => applyChanges({hourlyRate: null}),
  };
}
