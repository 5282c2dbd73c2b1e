import {StackActions, type StackActionType} from '@react-navigation/native';
import type {FormPrefill} from '@interfaces/routes';

/** Closes every screen above the tabs and opens the form that fits `prefill`. */
export function createOpenFormAction(prefill: FormPrefill): StackActionType {
  const screen = prefill.kind === 'compare' ? 'Compare' : 'Calculate';
  return StackActions.popTo('Tabs', {screen, params: {prefill}});
}
