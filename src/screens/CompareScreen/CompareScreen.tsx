import type {ReactElement} from 'react';
import {View} from 'react-native';
import {DateErrorNotice} from '@components/molecules/DateErrorNotice';
import {IconTile} from '@components/molecules/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {ProBadge} from '@components/molecules/ProBadge';
import {RowGroup} from '@components/molecules/RowGroup';
import {AmountInput} from '@components/organisms/AmountInput';
import {AmountPresets} from '@components/organisms/AmountPresets';
import {AssetField} from '@components/organisms/AssetField';
import {StartDateField} from '@components/organisms/StartDateField';
import {FormPage} from '@components/templates/FormPage';
import {useLocalizer} from '@context/LocalizerContext';
import type {CalendarDate} from '@domain/calendarDate';
import {useCompareScreen} from '@hooks/screens/useCompareScreen';
import type {TabScreenProps} from '@interfaces/routes';

export function CompareScreen({
  route,
}: TabScreenProps<'Compare'>): ReactElement {
  const {t, formatDate} = useLocalizer();
  const {
    form,
    linkNotice,
    isPro,
    canAddAsset,
    canRemoveAsset,
    addAsset,
    removeAsset,
  } = useCompareScreen(route.params?.prefill);
  const {values, amountField, earliestDate, dateError} = form;
  const setStartDate = (date: CalendarDate): void =>
    form.setValue('startDate', date);

  return (
    <FormPage
      title={t('tabs.Compare')}
      subtitle={t('compare.subtitle')}
      linkNotice={linkNotice}
      input={form.input}
      onSubmit={form.submit}>
      <AmountInput
        label={t('compare.amount')}
        field={amountField}
        amount={amountField.value}>
        <AmountPresets
          amount={amountField.value}
          onSelect={amountField.setValue}
        />
      </AmountInput>
      <RowGroup>
        <View>
          <StartDateField
            date={values.startDate}
            earliestDate={earliestDate}
            caption={
              earliestDate
                ? t('compare.pricesStart', {date: formatDate(earliestDate)})
                : undefined
            }
            today={form.today}
            onChange={setStartDate}
          />
          {dateError && (
            <DateErrorNotice message={dateError} onUseDate={setStartDate} />
          )}
        </View>
      </RowGroup>
      <RowGroup>
        {values.assets.map((asset, index) => (
          <AssetField
            key={index}
            label={t('compare.assetSlot', {number: index + 1})}
            asset={asset}
            onPress={() => form.pickAsset(index)}
            onRemove={canRemoveAsset ? () => removeAsset(index) : undefined}
          />
        ))}
        {canAddAsset && (
          <ListRow
            title={t('compare.addAsset')}
            titleColor="primary"
            leading={<IconTile icon="add" />}
            trailing={isPro ? null : <ProBadge />}
            onPress={addAsset}
          />
        )}
      </RowGroup>
    </FormPage>
  );
}
