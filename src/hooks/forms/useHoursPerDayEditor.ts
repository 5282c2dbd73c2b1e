import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useLocalizer} from '@context/LocalizerContext';
import {useSettings} from '@context/RuntimeContext';
import {formatDecimalInput} from '@domain/decimalInput';
import type {TextEditor} from '@interfaces/forms';
import {useDecimalField} from './useDecimalField';

export function useHoursPerDayEditor(): TextEditor {
  const {decimalMark} = useLocalizer();
  const {settings, updateSettings} = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const {control, reset} = useForm({
    mode: 'onChange',
    defaultValues: {hoursPerDay: ''},
  });
  const field = useDecimalField({control, name: 'hoursPerDay'});

  return {
    field,
    isOpen,
    open: () => {
      reset({
        hoursPerDay: formatDecimalInput(settings.hoursPerDay, decimalMark),
      });
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    save: () => {
      if (field.value !== null) {
        updateSettings({hoursPerDay: field.value});
        setIsOpen(false);
      }
    },
  };
}
