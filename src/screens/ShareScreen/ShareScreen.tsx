import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {TextButton} from '@components/atoms/TextButton';
import {Banner} from '@components/molecules/Banner';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {PageScrollView} from '@components/templates/PageScrollView';
import {StackPage} from '@components/templates/StackPage';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {useShareScreen} from '@hooks/screens/useShareScreen';
import type {RootScreenProps} from '@interfaces/routes';
import {buildCardText} from './mappers';
import {CardFrame} from './partials/CardFrame';
import {ShareCard} from './partials/ShareCard';

export function ShareScreen({
  navigation,
  route,
}: RootScreenProps<'Share'>): ReactElement {
  const localizer = useLocalizer();
  const {t} = localizer;
  const {input} = route.params;
  const {
    holdings,
    workTime,
    settings,
    updateSettings,
    cardRef,
    handleCardLayout,
    share,
    isSharing,
    retry,
  } = useShareScreen(input);
  const {
    isShareAmountHidden: isAmountHidden,
    isShareWorkTimeExact: isWorkTimeExact,
  } = settings;

  return (
    <StackPage
      title={t('common.share')}
      dismissType="close"
      onDismiss={navigation.goBack}
      footer={
        <>
          {retry && (
            <Banner
              tone="loss"
              icon="warning"
              text={t('share.failed')}
              action={{label: t('common.retry'), onPress: retry}}
            />
          )}
          <Button
            icon="share"
            label={t('common.share')}
            isBusy={isSharing}
            onPress={() => share('imageAndLink')}
          />
        </>
      }>
      <PageScrollView contentContainerStyle={styles.content}>
        {holdings && (
          <CardFrame cardRef={cardRef} onCardLayout={handleCardLayout}>
            <ShareCard
              holdings={holdings}
              text={buildCardText(
                {input, holdings, workTime, isAmountHidden, isWorkTimeExact},
                localizer,
              )}
            />
          </CardFrame>
        )}
        <View>
          <RowGroup>
            <SwitchRow
              title={t('share.hideAmount')}
              subtitle={t('share.hideAmountHint')}
              isOn={isAmountHidden}
              onChange={isShareAmountHidden =>
                updateSettings({isShareAmountHidden})
              }
            />
            {workTime && (
              <SwitchRow
                title={t('share.exactWorkTime')}
                subtitle={t('share.exactWorkTimeHint')}
                isOn={isWorkTimeExact}
                onChange={isShareWorkTimeExact =>
                  updateSettings({isShareWorkTimeExact})
                }
              />
            )}
          </RowGroup>
          <View style={styles.alternatives}>
            <TextButton
              label={t('share.imageOnly')}
              isDisabled={isSharing}
              onPress={() => share('image')}
            />
            <TextButton
              label={t('share.linkOnly')}
              isDisabled={isSharing}
              onPress={() => share('link')}
            />
          </View>
        </View>
      </PageScrollView>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 0},
  alternatives: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxxl,
  },
});
