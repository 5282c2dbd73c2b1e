import {useState, type ReactElement} from 'react';
import {Button} from '@components/atoms/Button';
import {TextButton} from '@components/atoms/TextButton';
import {Typography} from '@components/atoms/Typography';
import {useLocalizer} from '@context/LocalizerContext';
import type {Currency} from '@domain/currency';
import type {HourlyRateEditor} from '@interfaces/forms';
import {CurrencyList} from '../CurrencyList';
import {HourlyRateInput} from '../HourlyRateInput';
import {ModalSheet} from '../ModalSheet';

/** The currency list replaces the form inside the same sheet, since sheets cannot be stacked. */
export function HourlyRateSheet({
  editor,
}: {
  editor: HourlyRateEditor;
}): ReactElement {
  const {t} = useLocalizer();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const {form, isOpen, close, save, clear} = editor;

  function selectCurrency(currency: Currency): void {
    form.setCurrency(currency);
    setIsChoosingCurrency(false);
  }

  function closeFromCurrencyList(): void {
    setIsChoosingCurrency(false);
    close();
  }

  if (isChoosingCurrency) {
    return (
      <ModalSheet
        title={t('hourlyRate.currency')}
        isOpen={isOpen}
        onClose={closeFromCurrencyList}
        onBack={() => setIsChoosingCurrency(false)}>
        <CurrencyList selectedValue={form.currency} onSelect={selectCurrency} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      title={t('hourlyRate.title')}
      isOpen={isOpen}
      onClose={close}
      footer={
        <>
          <Button label={t('hourlyRate.save')} onPress={save} />
          {clear && (
            <TextButton
              label={t('hourlyRate.clear')}
              color="loss"
              onPress={clear}
            />
          )}
        </>
      }>
      <Typography variant="small" color="textMuted">
        {t('hourlyRate.explanation')}
      </Typography>
      <HourlyRateInput
        autoFocus
        form={form}
        onPressCurrency={() => setIsChoosingCurrency(true)}
        onSubmitEditing={save}
      />
    </ModalSheet>
  );
}
