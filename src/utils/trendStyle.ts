import {tones, type ColorName, type Tone} from '@constants/theme';
import type {Trend} from '@domain/trend';

export function getTrendTone(trend: Trend): Tone {
  return trend === 'flat' ? 'neutral' : trend;
}

export function getTrendColor(trend: Trend): ColorName {
  return tones[getTrendTone(trend)].foreground;
}
