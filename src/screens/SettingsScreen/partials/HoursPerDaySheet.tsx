import type {ReactElement} from 'react';
import {Button} from '@components/atoms/Button';
import {FieldMessage} from '@components/molecules/FieldMessage';
import {TextField} from '@components/molecules/TextField';
import {ModalSheet} from '@components/organisms/ModalSheet';
import {useLocalizer} from '@context/LocalizerContext';
import type {TextEditor} from '@interfaces/forms';

export function HoursPerDaySheet({
  editor: {field, isOpen, close, save},
}: {
  editor: TextEditor;
}): ReactElement {
  const {t} = useLocalizer();
  const title = t('settings.hoursPerDay');
  return (
    <ModalSheet
      title={title}
      isOpen={isOpen}
      onClose={close}
      footer={<Button label={t('common.save')} onPress={save} />}>
      <TextField
        label={title}
        field={field}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <FieldMessage
        errorMessage={field.errorMessage}
        hint={t('settings.hoursPerDayHint')}
      />
    </ModalSheet>
  );
}
