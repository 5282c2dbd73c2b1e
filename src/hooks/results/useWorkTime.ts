import {useSettings} from '@context/RuntimeContext';
import type {Currency} from '@domain/currency';
import {calculateWorkTime, type WorkTime} from '@domain/workTime';
import {useUsdRate} from '../queries/useUsdRate';

export type WorkTimeState =
  | {status: 'noHourlyRate'}
  | {status: 'loading'}
  | {status: 'noExchangeRate'; currency: Currency; retry: () => void}
  | {
      status: 'ready';
      workTime: WorkTime;
      hourlyRate: number;
      currency: Currency;
    };

export function useWorkTime(gainUsd: number): WorkTimeState {
  const {
    hourlyRate,
    rateCurrency: currency,
    hoursPerDay,
  } = useSettings().settings;
  const {data, isError, refetch} = useUsdRate(currency, {
    isEnabled: hourlyRate !== null && currency !== 'USD',
  });
  const usdRate = currency === 'USD' ? 1 : data;
  if (hourlyRate === null) {
    return {status: 'noHourlyRate'};
  }
  if (usdRate === undefined) {
    return isError
      ? {status: 'noExchangeRate', currency, retry: refetch}
      : {status: 'loading'};
  }
  const workTime = calculateWorkTime(
    gainUsd,
    hourlyRate * usdRate,
    hoursPerDay,
  );
  return {status: 'ready', workTime, hourlyRate, currency};
}
