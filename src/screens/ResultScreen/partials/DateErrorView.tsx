import type {ReactElement} from 'react';
import {StatusView} from '@components/molecules/StatusView';
import {useLocalizer} from '@context/LocalizerContext';
import type {DateError} from '@domain/dateValidation';
import type {ResultScreenState} from '@hooks/screens/useResultScreen';
import {describeDateError} from '@i18n/errorMessages';

interface DateErrorViewProps {
  state: ResultScreenState;
  error: DateError;
}

/** A date error that only the loaded history revealed. */
export function DateErrorView({
  state: {input, setStartDate, editInputs},
  error,
}: DateErrorViewProps): ReactElement {
  const localizer = useLocalizer();
  const {text, suggestion} = describeDateError(error, input.kind, localizer);
  const action = suggestion
    ? {label: suggestion.label, onPress: () => setStartDate(suggestion.date)}
    : {label: localizer.t('dateError.change'), onPress: editInputs};
  return (
    <StatusView
      icon="calendar"
      title={localizer.t('dateError.title')}
      message={text}
      action={action}
    />
  );
}
