import {useEffect, useState} from 'react';
import {useRuntime, useToday} from '@context/RuntimeContext';
import type {CalendarDate} from '@domain/calendarDate';
import {isProRequired} from '@domain/entitlement';
import type {ScenarioInput} from '@domain/scenarioInput';
import type {Holding} from '@domain/scenarioResult';
import type {HourlyRateEditor} from '@interfaces/forms';
import {createOpenFormAction} from '../forms/formNavigation';
import {useHourlyRateEditor} from '../forms/useHourlyRateEditor';
import {useBenchmarkValue} from '../results/useBenchmarkValue';
import {useReviewPrompt} from '../results/useReviewPrompt';
import {useSaveScenario} from '../results/useSaveScenario';
import {
  useScenarioResult,
  type ScenarioResultState,
} from '../results/useScenarioResult';
import {useWorkTime, type WorkTimeState} from '../results/useWorkTime';
import {useProGate} from '../useProGate';
import {useRootNavigation} from '../useRootNavigation';

export interface ResultScreenState extends ScenarioResultState {
  input: ScenarioInput;
  today: CalendarDate;
  /** The holding that the rows under the chart describe. In a comparison, the user chooses it. */
  selectedHolding: Holding | null;
  selectSymbol: (symbol: string) => void;
  workTime: WorkTimeState;
  benchmarkValue: number | null;
  rateEditor: HourlyRateEditor;
  isSaved: boolean;
  save: () => void;
  editInputs: () => void;
  setStartDate: (startDate: CalendarDate) => void;
  openDetails: (symbol: string) => void;
  openShare: () => void;
}

export function useResultScreen(input: ScenarioInput): ResultScreenState {
  const {analytics, settingsStore} = useRuntime();
  const navigation = useRootNavigation();
  const requirePro = useProGate();
  const resultState = useScenarioResult(input);
  const {result, isFromCache} = resultState;
  const [selectedSymbol, selectSymbol] = useState<string | null>(null);
  const isReady = result.status === 'ready';
  const selectedHolding = isReady
    ? (result.holdings.find(({asset}) => asset.symbol === selectedSymbol) ??
      result.holdings[0])
    : null;
  const workTime = useWorkTime(selectedHolding?.simulation.gain ?? 0);
  const rateEditor = useHourlyRateEditor();
  const {isSaved, lastOutcome, save} = useSaveScenario(input, resultState);

  useEffect(() => {
    if (isReady) {
      const {settings, updateSettings} = settingsStore.getState();
      updateSettings({calcCount: settings.calcCount + 1});
      analytics.trackEvent('calc_run');
    }
  }, [isReady, analytics, settingsStore]);

  const hasError =
    isFromCache ||
    lastOutcome === 'failed' ||
    workTime.status === 'noExchangeRate';
  useReviewPrompt({
    isResultUnobstructed: isReady && !hasError && !rateEditor.isOpen,
    hasJustSaved: lastOutcome === 'saved',
  });

  const openForm = (): void =>
    navigation.dispatch(createOpenFormAction({...input}));

  return {
    ...resultState,
    input,
    today: useToday(),
    selectedHolding,
    selectSymbol,
    workTime,
    benchmarkValue: useBenchmarkValue(selectedHolding),
    rateEditor,
    isSaved,
    save,
    editInputs: () =>
      isProRequired(input) ? requirePro(openForm) : openForm(),
    setStartDate: startDate =>
      navigation.setParams({input: {...input, startDate}}),
    openDetails: symbol =>
      navigation.navigate('CalculationDetails', {input, symbol}),
    openShare: () => navigation.navigate('Share', {input}),
  };
}
