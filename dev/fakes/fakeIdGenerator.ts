import type {IdGenerator} from '@interfaces/services';

/** Generates valid version 4 UUIDs that count up from 1. */
export function createFakeIdGenerator(): IdGenerator {
  let idCount = 0;
  return {
    createUuid: () => {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
}
