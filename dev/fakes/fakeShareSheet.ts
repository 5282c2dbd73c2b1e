import type {
  CsvFile,
  ShareContent,
  ShareOutcome,
  ShareSheet,
  Unsubscribe,
} from '@interfaces/services';
import {createEmitter} from './emitter';

export type SharedItem = ShareContent | CsvFile;

export interface FakeShareSheet extends ShareSheet {
  /** The argument of each `share` call. */
  shares: ShareContent[];
  /** The argument of each `shareCsv` call. */
  csvFiles: CsvFile[];
  /** `failed` makes both calls reject. */
  setOutcome(outcome: ShareOutcome | 'failed'): void;
  subscribe(listener: (item: SharedItem) => void): Unsubscribe;
}

export function createFakeShareSheet(): FakeShareSheet {
  const itemEmitter = createEmitter<SharedItem>();
  const shares: ShareContent[] = [];
  const csvFiles: CsvFile[] = [];
  let outcome: ShareOutcome | 'failed' = 'shared';

  async function recordItem<T extends SharedItem>(
    items: T[],
    item: T,
  ): Promise<ShareOutcome> {
    items.push(item);
    if (outcome === 'failed') {
      throw new Error('The share outcome is set to "failed"');
    }
    itemEmitter.emit(item);
    return outcome;
  }

  return {
    shares,
    csvFiles,
    share: content => recordItem(shares, content),
    shareCsv: file => recordItem(csvFiles, file),
    subscribe: itemEmitter.subscribe,
    setOutcome: nextOutcome => {
      outcome = nextOutcome;
    },
  };
}
