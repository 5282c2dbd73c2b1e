import {useRef} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useLocalizer} from '@context/LocalizerContext';
import {
  formatDecimalInput,
  parseDecimalInput,
  removePrefilledGrouping,
  type DecimalFieldName,
} from '@domain/decimalInput';
import {describeDecimalError} from '@i18n/errorMessages';
import type {TextFieldState} from '@interfaces/forms';

interface DecimalFieldOptions<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values> & DecimalFieldName;
  isOptional?: boolean;
}

export interface DecimalField extends TextFieldState {
  /** `null` while the text is empty or invalid. */
  value: number | null;
  setValue: (value: number) => void;
}

/** A form field that keeps the text as typed and reads a number from it. */
export function useDecimalField<Values extends FieldValues>({
  control,
  name,
  isOptional = false,
}: DecimalFieldOptions<Values>): DecimalField {
  const localizer = useLocalizer();
  const {decimalMark} = localizer;
  const typedTextRef = useRef<string | null>(null);

  function isTextValid(text: string): boolean {
    const {error} = parseDecimalInput(text, name, decimalMark);
    return error === null || (error === 'empty' && isOptional);
  }

  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: isTextValid},
  });
  const text: string = field.value;
  const parsed = parseDecimalInput(text, name, decimalMark);

  return {
    text,
    value: parsed.value,
    errorMessage:
      fieldState.invalid && parsed.error
        ? describeDecimalError(parsed.error, name, localizer)
        : null,
    onChangeText: editedText => {
      const isPrefilled = text !== typedTextRef.current;
      typedTextRef.current = isPrefilled
        ? removePrefilledGrouping(text, editedText, decimalMark)
        : editedText;
      field.onChange(typedTextRef.current);
    },
    setValue: value => {
      typedTextRef.current = null;
      field.onChange(formatDecimalInput(value, decimalMark));
    },
  };
}
