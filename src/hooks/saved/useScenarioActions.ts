import {useMemo, useState} from 'react';
import {useLocalizer} from '@context/LocalizerContext';
import {useRuntime} from '@context/RuntimeContext';
import {getScenarioInput, type Scenario} from '@domain/scenario';
import type {TextFieldState} from '@interfaces/forms';
import {useRootNavigation} from '../useRootNavigation';
import {deleteWithUndo} from './deleteWithUndo';

/** Keeps its identity, so that memoised rows do not render again. */
export type ScenarioActions = Record<
  'open' | 'showMenu' | 'rename' | 'delete',
  (scenario: Scenario) => void
>;

/** One sheet shows a row's menu or its rename form, since sheets cannot be stacked. */
export interface ScenarioSheetState {
  scenario: Scenario;
  mode: 'menu' | 'rename';
  isOpen: boolean;
  titleField: TextFieldState;
  saveTitle: () => void;
  close: () => void;
}

type Selection = Pick<ScenarioSheetState, 'scenario' | 'mode'>;

export function useScenarioActions(): {
  actions: ScenarioActions;
  sheet: ScenarioSheetState | null;
} {
  const {t} = useLocalizer();
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [title, setTitle] = useState('');
  const [hasRenameFailed, setHasRenameFailed] = useState(false);

  const actions = useMemo((): ScenarioActions => {
    function openSheet(scenario: Scenario, mode: Selection['mode']): void {
      setSelection({scenario, mode});
      setTitle(scenario.title);
      setHasRenameFailed(false);
      setIsOpen(true);
    }
    return {
      open: scenario =>
        navigation.navigate('Result', {input: getScenarioInput(scenario)}),
      showMenu: scenario => openSheet(scenario, 'menu'),
      rename: scenario => openSheet(scenario, 'rename'),
      delete: scenario => {
        setIsOpen(false);
        deleteWithUndo(runtime, scenario);
      },
    };
  }, [navigation, runtime]);

  const trimmedTitle = title.trim();

  function getTitleError(): string | null {
    if (trimmedTitle === '') {
      return t('saved.titleRequired');
    }
    return hasRenameFailed ? t('saved.changeFailed') : null;
  }

  function saveTitle(): void {
    if (selection && trimmedTitle !== '') {
      runtime.scenarioStore
        .getState()
        .renameScenario(selection.scenario.id, trimmedTitle)
        .then(
          () => setIsOpen(false),
          () => setHasRenameFailed(true),
        );
    }
  }

  const titleField = {
    text: title,
    errorMessage: getTitleError(),
    onChangeText: setTitle,
  };
  return {
    actions,
    sheet: selection && {
      ...selection,
      isOpen,
      titleField,
      saveTitle,
      close: () => setIsOpen(false),
    },
  };
}
