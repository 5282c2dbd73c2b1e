import {createContext} from 'react';
import type {Services} from '@interfaces/services';
import {useRequiredContext} from './useRequiredContext';

export const GradientContext = createContext<Services['GradientView'] | null>(
  null,
);

export function useGradientView(): Services['GradientView'] {
  return useRequiredContext(GradientContext, 'GradientContext');
}
