import pLimit from 'p-limit';
import type {ApiClient} from '@api/apiClient';
import {getErrorKind} from '@api/apiError';
import {
  readEventQueue,
  writeEventQueue,
  type EventQueue,
} from '@db/queries/eventQueueQueries';
import type {UsageEventName} from '@domain/usageEvent';
import type {Services} from '@interfaces/services';
import {ignoreError} from '@utils/ignoreError';

export interface Analytics {
  /** Starts disabled. Disabling removes the queued events and the install id. */
  setEnabled(isEnabled: boolean): void;
  trackEvent(name: UsageEventName): void;
  /** Sends the queue in batches. Never rejects: unsent events stay queued. */
  flushEvents(): Promise<void>;
}

const MAX_QUEUE_LENGTH = 500;
const MAX_BATCH_LENGTH = 100;

export async function loadAnalytics(
  {
    userStore,
    clock,
    idGenerator,
  }: Pick<Services, 'userStore' | 'clock' | 'idGenerator'>,
  api: ApiClient,
): Promise<Analytics> {
  const writeExclusively = pLimit(1);
  const sendExclusively = pLimit(1);
  let queue = await readEventQueue(userStore);
  let isEnabled = false;

  function setQueue(nextQueue: EventQueue | null): void {
    queue = nextQueue;
    writeExclusively(() => writeEventQueue(userStore, queue)).catch(
      ignoreError,
    );
  }

  async function sendBatch({installId, events}: EventQueue): Promise<void> {
    const batch = events.slice(0, MAX_BATCH_LENGTH);
    try {
      await api.sendEvents(batch.map(event => ({...event, installId})));
    } catch (error) {
      // A batch that the server refuses is dropped, or it would block the queue.
      if (getErrorKind(error) !== 'invalidRequest') {
        throw error;
      }
    }
    if (queue) {
      setQueue({
        ...queue,
        events: queue.events.filter(event => !batch.includes(event)),
      });
    }
  }

  return {
    setEnabled: value => {
      isEnabled = value;
      if (!isEnabled) {
        setQueue(null);
      }
    },
    trackEvent: name => {
      if (!isEnabled) {
        return;
      }
      const {installId, events} = queue ?? {
        installId: idGenerator.createUuid(),
        events: [],
      };
      const event = {
        id: idGenerator.createUuid(),
        name,
        occurredAt: clock.getNow().toISOString(),
      };
      setQueue({
        installId,
        events: [...events, event].slice(-MAX_QUEUE_LENGTH),
      });
    },
    flushEvents: () =>
      sendExclusively(async () => {
        while (isEnabled && queue && queue.events.length > 0) {
          await sendBatch(queue);
        }
      }).catch(ignoreError),
  };
}
