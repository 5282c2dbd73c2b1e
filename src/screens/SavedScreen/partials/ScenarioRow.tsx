import {memo, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {Touchable} from '@components/atoms/Touchable';
import {Typography} from '@components/atoms/Typography';
import {
  SURFACE_SPACING,
  radius,
  SCREEN_MARGIN,
  spacing,
} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';
import type {Scenario} from '@domain/scenario';
import type {ScenarioActions} from '@hooks/saved/useScenarioActions';
import {ScenarioCard} from './ScenarioCard';

interface ScenarioRowProps {
  scenario: Scenario;
  hasRefreshFailed: boolean;
  actions: ScenarioActions;
}

function SwipeableScenario({
  scenario,
  hasRefreshFailed,
  actions,
}: ScenarioRowProps): ReactElement {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  const isSwipedRef = useRef(false);

  /** A press on a swiped row only closes it. */
  function runUnlessSwiped(action: (scenario: Scenario) => void): void {
    if (!isSwipedRef.current) {
      action(scenario);
    }
  }

  // Screen readers use the row's accessibility actions instead.
  const renderDeleteButton = (): ReactElement => (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={() => actions.delete(scenario)}
      style={[styles.deleteButton, {backgroundColor: colors.loss}]}>
      <Icon name="delete" color="onPrimary" />
      <Typography isFitted variant="small" weight="semibold" color="onPrimary">
        {t('saved.delete')}
      </Typography>
    </Touchable>
  );

  return (
    <Swipeable
      renderRightActions={renderDeleteButton}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}>
      <View style={[styles.row, {backgroundColor: colors.background}]}>
        <Touchable
          testID="scenario-row"
          onPress={() => runUnlessSwiped(actions.open)}
          onLongPress={() => runUnlessSwiped(actions.rename)}
          accessibilityActions={[
            {name: 'rename', label: t('saved.rename')},
            {name: 'delete', label: t('saved.delete')},
          ]}
          onAccessibilityAction={({nativeEvent}) =>
            actions[nativeEvent.actionName === 'delete' ? 'delete' : 'rename'](
              scenario,
            )
          }>
          <ScenarioCard
            scenario={scenario}
            hasRefreshFailed={hasRefreshFailed}
          />
        </Touchable>
        <IconButton
          icon="menu"
          color="textMuted"
          label={t('saved.menu', {title: scenario.title})}
          onPress={() => actions.showMenu(scenario)}
          style={styles.menuButton}
        />
      </View>
    </Swipeable>
  );
}

export const ScenarioRow = memo(SwipeableScenario);

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SURFACE_SPACING,
    borderRadius: radius.card,
  },
  menuButton: {position: 'absolute', top: 14, right: spacing.xs},
  deleteButton: {
    width: 80,
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: SCREEN_MARGIN,
    marginBottom: SURFACE_SPACING,
    borderRadius: radius.card,
  },
});
