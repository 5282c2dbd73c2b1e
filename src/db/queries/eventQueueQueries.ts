import * as v from 'valibot';
import {USAGE_EVENT_NAMES, type UsageEvent} from '@domain/usageEvent';
import type {KeyValueStore} from '@interfaces/services';
import {parseRecord, serializeRecord, type RecordFormat} from '../records';
import {timestampSchema} from '../schemas';

export interface EventQueue {
  installId: string;
  /** Oldest first. */
  events: Omit<UsageEvent, 'installId'>[];
}

const KEY = 'eventQueue';

const FORMAT: RecordFormat<EventQueue> = {
  version: 1,
  schema: v.object({
    installId: v.string(),
    events: v.array(
      v.object({
        id: v.string(),
        name: v.picklist(USAGE_EVENT_NAMES),
        occurredAt: timestampSchema,
      }),
    ),
  }),
};

/** An unreadable queue gets no backup, which would keep the install id after an opt-out. */
export async function readEventQueue(
  store: KeyValueStore,
): Promise<EventQueue | null> {
  return parseRecord(FORMAT, await store.getItem(KEY));
}

/** A `null` queue removes the events and the install id. */
export function writeEventQueue(
  store: KeyValueStore,
  queue: EventQueue | null,
): Promise<void> {
  return queue
    ? store.setItem(KEY, serializeRecord(FORMAT, queue))
    : store.removeItem(KEY);
}
