import {max} from 'd3-array';
import {useForm, useWatch, type UseFormSetValue} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useLocalizer} from '@context/LocalizerContext';
import {useRuntime, useToday} from '@context/RuntimeContext';
import type {Asset} from '@domain/asset';
import type {CalendarDate} from '@domain/calendarDate';
import {findDateError, getFirstDate} from '@domain/dateValidation';
import {formatDecimalInput} from '@domain/decimalInput';
import {isProRequired} from '@domain/entitlement';
import {
  MAX_COMPARE_ASSETS,
  type ScenarioInput,
  type ScenarioKind,
} from '@domain/scenarioInput';
import type {Frequency, Schedule} from '@domain/schedule';
import {describeDateError, type DateErrorMessage} from '@i18n/errorMessages';
import type {FormPrefill} from '@interfaces/routes';
import {usePrices} from '../queries/usePrices';
import {useProGate} from '../useProGate';
import {useRootNavigation} from '../useRootNavigation';
import {useDecimalField, type DecimalField} from './useDecimalField';

const DEFAULT_AMOUNT = 1000;
const DEFAULT_FREQUENCY = 'monthly';

interface FormValues {
  kind: ScenarioKind;
  assets: (Asset | null)[];
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  frequency: Frequency | null;
  amount: string;
}

export interface ScenarioForm {
  values: FormValues;
  amountField: DecimalField;
  today: CalendarDate;
  /** The first date for which every chosen asset has prices. */
  earliestDate: CalendarDate | null;
  dateError: DateErrorMessage | null;
  /** `null` until every field is valid. */
  input: ScenarioInput | null;
  setValue: UseFormSetValue<FormValues>;
  fill: (prefill: FormPrefill) => void;
  /** Copies `assets` into the empty slots of the same index, except any that the form already has. */
  fillEmptySlots: (assets: (Asset | null)[]) => void;
  /** Adds a slot for each of `assets` that the form does not have. */
  appendSlots: (assets: (Asset | null)[]) => void;
  /** Opens the asset picker. An `index` past the last slot adds one. */
  pickAsset: (index: number) => void;
  submit: () => void;
}

/** DCA's fields keep their values in other modes, but do not apply. */
function getSchedule({
  kind,
  startDate,
  endDate,
  frequency,
}: FormValues): Schedule | null {
  if (startDate === null) {
    return null;
  }
  if (kind !== 'dca') {
    return {startDate, endDate: null, frequency: null};
  }
  return frequency && {startDate, endDate, frequency};
}

/** The form behind both Calculate and Compare. */
export function useScenarioForm(initialKind: ScenarioKind): ScenarioForm {
  const localizer = useLocalizer();
  const navigation = useRootNavigation();
  const requirePro = useProGate();
  const today = useToday();
  const {assetPickerCallback} = useRuntime();
  const {control, setValue, getValues, reset} = useForm<FormValues>({
    mode: 'onChange',
    defaultValues: {
      kind: initialKind,
      assets: initialKind === 'compare' ? [null, null] : [null],
      startDate: null,
      endDate: null,
      frequency: DEFAULT_FREQUENCY,
      amount: formatDecimalInput(DEFAULT_AMOUNT, localizer.decimalMark),
    },
  });
  const values = useWatch({control}) as FormValues;
  const amountField = useDecimalField({control, name: 'amount'});

  // Loading each history as soon as its asset is chosen also prefetches the result.
  const assets = values.assets.filter(asset => asset !== null);
  const {histories, freshHistories} = usePrices(assets);
  const schedule = getSchedule(values);
  // The end of an outdated history does not prove that later dates have no close.
  const dateError =
    schedule &&
    findDateError({schedule, assets, histories: freshHistories, today});
  const amount = amountField.value;
  const isValid =
    schedule &&
    !dateError &&
    amount !== null &&
    assets.length === values.assets.length;
  const input = isValid
    ? {...schedule, kind: values.kind, assets, amount}
    : null;

  function submit(): void {
    if (!input) {
      return;
    }
    const openResult = (): void => navigation.navigate('Result', {input});
    Keyboard.dismiss();
    if (isProRequired(input)) {
      requirePro(openResult);
    } else {
      openResult();
    }
  }

  function pickAsset(index: number): void {
    assetPickerCallback.set(asset => {
      // A link's lookup can fill another slot with `asset` while the picker is open.
      const slots = getValues('assets').map(slot =>
        slot?.symbol === asset.symbol ? null : slot,
      );
      slots[index] = asset;
      setValue('assets', slots);
    });
    const otherAssets = assets.filter(asset => asset !== values.assets[index]);
    Keyboard.dismiss();
    navigation.navigate('AssetPicker', {
      excludedSymbols: otherAssets.map(asset => asset.symbol),
    });
  }

  function hasAsset(asset: Asset | null): boolean {
    return getValues('assets').some(
      slot => slot && slot.symbol === asset?.symbol,
    );
  }

  function fillEmptySlots(newAssets: (Asset | null)[]): void {
    const unusedAssets = newAssets.map(asset =>
      hasAsset(asset) ? null : asset,
    );
    setValue(
      'assets',
      getValues('assets').map(
        (slot, index) => slot ?? unusedAssets[index] ?? null,
      ),
    );
  }

  function appendSlots(newAssets: (Asset | null)[]): void {
    const unusedAssets = newAssets.filter(asset => !hasAsset(asset));
    setValue(
      'assets',
      [...getValues('assets'), ...unusedAssets].slice(0, MAX_COMPARE_ASSETS),
    );
  }

  return {
    values,
    amountField,
    today,
    earliestDate:
      max(assets, (asset, index) => getFirstDate(asset, histories[index])) ??
      null,
    dateError:
      dateError && describeDateError(dateError, values.kind, localizer),
    input,
    setValue,
    fill: prefill =>
      reset({
        kind: prefill.kind,
        assets: prefill.assets,
        startDate: prefill.startDate,
        endDate: prefill.endDate,
        frequency:
          prefill.kind === 'dca' ? prefill.frequency : DEFAULT_FREQUENCY,
        amount:
          prefill.amount === null
            ? ''
            : formatDecimalInput(prefill.amount, localizer.decimalMark),
      }),
    fillEmptySlots,
    appendSlots,
    pickAsset,
    submit,
  };
}
