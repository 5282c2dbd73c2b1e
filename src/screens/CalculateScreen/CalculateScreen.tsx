import type {ReactElement} from 'react';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {ProBadge} from '@components/molecules/ProBadge';
import {RowGroup} from '@components/molecules/RowGroup';
import {SegmentedButtons} from '@components/molecules/SegmentedButtons';
import {AmountInput} from '@components/organisms/AmountInput';
import {AmountPresets} from '@components/organisms/AmountPresets';
import {AssetField} from '@components/organisms/AssetField';
import {FormPage} from '@components/templates/FormPage';
import {useLocalizer} from '@context/LocalizerContext';
import {useCalculateScreen} from '@hooks/screens/useCalculateScreen';
import type {TabScreenProps} from '@interfaces/routes';
import {buildFrequencyOptions} from './mappers';
import {DateFields} from './partials/DateFields';

export function CalculateScreen({
  route,
}: TabScreenProps<'Calculate'>): ReactElement {
  const localizer = useLocalizer();
  const {t} = localizer;
  const {form, linkNotice, isPro, selectKind} = useCalculateScreen(
    route.params?.prefill,
  );
  const {values, amountField, input} = form;
  const isDca = values.kind === 'dca';
  const lockedDcaProps = {
    badge: <ProBadge />,
    accessibilityLabel: t('calculate.dcaLocked'),
  };

  return (
    <FormPage
      title={t('tabs.Calculate')}
      subtitle={t(isDca ? 'calculate.dcaSubtitle' : 'calculate.lumpSubtitle')}
      linkNotice={linkNotice}
      input={input}
      onSubmit={form.submit}>
      <SegmentedButtons
        options={[
          {value: 'lump', label: t('calculate.lump')},
          {
            value: 'dca',
            label: t('calculate.dca'),
            ...(!isPro && lockedDcaProps),
          },
        ]}
        selectedValue={values.kind}
        onSelect={selectKind}
      />
      <AmountInput
        label={t(isDca ? 'calculate.amountPerPurchase' : 'calculate.amount')}
        field={amountField}
        amount={amountField.value}>
        {isDca ? (
          <ChipGroup
            options={buildFrequencyOptions(localizer)}
            selectedValue={values.frequency}
            onSelect={frequency => form.setValue('frequency', frequency)}
          />
        ) : (
          <AmountPresets
            amount={amountField.value}
            onSelect={amountField.setValue}
          />
        )}
      </AmountInput>
      <RowGroup>
        <AssetField
          label={t('calculate.asset')}
          asset={values.assets[0]}
          onPress={() => form.pickAsset(0)}
        />
        <DateFields form={form} />
      </RowGroup>
    </FormPage>
  );
}
