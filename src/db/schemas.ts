import * as v from 'valibot';
import {ASSET_TYPES} from '@domain/asset';

export const calendarDateSchema = v.pipe(v.string(), v.isoDate());

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const positiveNumberSchema = v.pipe(v.number(), v.gtValue(0));

export const assetSchema = v.object({
  symbol: v.string(),
  name: v.string(),
  shortName: v.string(),
  type: v.picklist(ASSET_TYPES),
  providerId: v.string(),
  currency: v.string(),
  earliestDate: calendarDateSchema,
});
