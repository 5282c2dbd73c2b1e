import type {ReactElement} from 'react';
import {RefreshControl, StyleSheet} from 'react-native';
import Animated, {FadeOut, LinearTransition} from 'react-native-reanimated';
import {StatusView} from '@components/molecules/StatusView';
import {PageFrame} from '@components/templates/PageFrame';
import {durationsMs} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';
import {useSavedScreen} from '@hooks/screens/useSavedScreen';
import type {TabScreenProps} from '@interfaces/routes';
import {SavedHeader} from './partials/SavedHeader';
import {ScenarioRow} from './partials/ScenarioRow';
import {ScenarioSheet} from './partials/ScenarioSheet';

const ROW_TRANSITION = LinearTransition.duration(durationsMs.medium);
const ROW_EXIT = FadeOut.duration(durationsMs.short);

export function SavedScreen({
  navigation,
}: TabScreenProps<'Saved'>): ReactElement {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  const state = useSavedScreen();
  const {scenarios, failedIds, isOffline, actions, sheet} = state;

  return (
    <PageFrame>
      <Animated.FlatList
        testID="saved-list"
        data={scenarios}
        keyExtractor={scenario => scenario.id}
        renderItem={({item}) => (
          <Animated.View exiting={ROW_EXIT}>
            <ScenarioRow
              scenario={item}
              hasRefreshFailed={!isOffline && failedIds.includes(item.id)}
              actions={actions}
            />
          </Animated.View>
        )}
        itemLayoutAnimation={ROW_TRANSITION}
        skipEnteringExitingAnimations
        initialNumToRender={5}
        windowSize={5}
        refreshControl={
          <RefreshControl
            refreshing={state.isRefreshingAll}
            onRefresh={state.refreshAll}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={<SavedHeader state={state} />}
        ListEmptyComponent={
          <StatusView
            icon="bookmark"
            title={t('saved.empty.title')}
            message={t('saved.empty.message')}
            action={{
              label: t('tabs.Calculate'),
              onPress: () => navigation.navigate('Calculate'),
            }}
          />
        }
        contentContainerStyle={styles.content}
      />
      {sheet && <ScenarioSheet sheet={sheet} actions={actions} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
