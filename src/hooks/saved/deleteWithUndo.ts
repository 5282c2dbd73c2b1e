import type {Runtime} from '@context/runtime';
import type {Scenario} from '@domain/scenario';

export function deleteWithUndo(
  {scenarioStore, entitlementStore, snackbarStore}: Runtime,
  scenario: Scenario,
): void {
  const {
    deleteScenario,
    addScenario,
    scenarios: originalScenarios,
  } = scenarioStore.getState();
  const {showMessage, showError} = snackbarStore.getState();
  const showFailure = (): void => showError('saved.changeFailed');

  async function restoreScenario(): Promise<void> {
    // Undo also works above the free limit (after a refund), unless a new save took the slot.
    const isSlotTaken =
      scenarioStore.getState().scenarios.length >= originalScenarios.length;
    const isLimited =
      isSlotTaken && !entitlementStore.getState().entitlement.isPro;
    if ((await addScenario(scenario, {isLimited})) === 'limitReached') {
      showError('saved.limitReached');
    }
  }

  deleteScenario(scenario.id).then(
    () =>
      showMessage({
        textKey: 'saved.deleted',
        action: {
          labelKey: 'saved.undo',
          onPress: () => restoreScenario().catch(showFailure),
        },
      }),
    showFailure,
  );
}
