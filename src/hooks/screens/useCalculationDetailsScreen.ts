import {useMutation} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useRuntime} from '@context/RuntimeContext';
import {buildLedger, buildLedgerCsv, type LedgerRow} from '@domain/ledger';
import type {ScenarioInput} from '@domain/scenarioInput';
import type {Holding} from '@domain/scenarioResult';
import {useLoadedHoldings} from '../results/useLoadedHoldings';

interface CalculationDetailsScreenState {
  holding: Holding | undefined;
  rows: LedgerRow[];
  isExporting: boolean;
  exportCsv: () => void;
}

export function useCalculationDetailsScreen(
  input: ScenarioInput,
  symbol: string,
): CalculationDetailsScreenState {
  const {services, snackbarStore} = useRuntime();
  const holding = useLoadedHoldings(input)?.find(
    ({asset}) => asset.symbol === symbol,
  );
  const rows = useMemo(
    () => (holding ? buildLedger(holding.simulation) : []),
    [holding],
  );
  const {mutate: exportCsv, isPending: isExporting} = useMutation({
    mutationFn: () =>
      services.shareSheet.shareCsv({
        baseName: `hindworth-${symbol}-${input.startDate}`,
        text: buildLedgerCsv(rows),
      }),
    onError: () => snackbarStore.getState().showError('details.exportFailed'),
  });
  return {holding, rows, isExporting, exportCsv};
}
