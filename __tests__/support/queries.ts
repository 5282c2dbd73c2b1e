import {getDefaultNormalizer, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

export const getButton = name => screen.getByRole('button', {name});
export const queryButton = name => screen.queryByRole('button', {name});
export const queryCurrentValue = () => screen.queryByTestId('current-value');
export const queryScenarioRows = () => screen.queryAllByTestId('scenario-row');

export function getTab(name) {
  return Platform.OS === 'ios'
    ? getButton(new RegExp(`^${name}, (tab|pestaña), `))
    : screen.getByRole('tab', {name});
}

export function queryPaywall() {
  return screen.queryByRole('heading', {name: 'Pay once. Keep it for good.'});
}

/** The innermost accessibility element around `text`: what a screen reader reads as one row. */
export function getRow(text) {
  let element = screen.getByText(text).parent;
  while (!element.props.accessible) {
    element = element.parent;
  }
  return element;
}

/** Turns line breaks and no-break spaces into spaces, as Testing Library's queries do. */
export const normalizeSpaces = getDefaultNormalizer();

function getTextContent(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

/** The content of each text element in `element` that is not decorative, with normalized spaces. */
export function listTexts(element) {
  if (element.props['aria-hidden']) {
    return [];
  }
  return element.type === 'Text'
    ? [normalizeSpaces(getTextContent(element))].filter(Boolean)
    : element.children.flatMap(listTexts);
}

export const listRowTexts = text => listTexts(getRow(text));
export const listAlerts = () =>
  screen.queryAllByRole('alert').flatMap(listTexts);
export const listRanking = () =>
  screen.queryAllByTestId('ranking-row').map(listTexts);
