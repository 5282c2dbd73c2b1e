import {useEffect, useRef, type ComponentRef, type ReactElement} from 'react';
import {Keyboard, StyleSheet, View, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppMark} from '@components/atoms/AppMark';
import {Button} from '@components/atoms/Button';
import {Icon} from '@components/atoms/Icon';
import {TextButton} from '@components/atoms/TextButton';
import {Typography} from '@components/atoms/Typography';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {PageFrame} from '@components/templates/PageFrame';
import {PageScrollView} from '@components/templates/PageScrollView';
import {spacing} from '@constants/layout';
import {maxFontScales} from '@constants/typography';
import {useLocalizer} from '@context/LocalizerContext';
import {useOnboardingScreen} from '@hooks/screens/useOnboardingScreen';
import type {RootScreenProps} from '@interfaces/routes';
import {HourlyRateCard} from './partials/HourlyRateCard';

export function OnboardingScreen({
  navigation,
}: RootScreenProps<'Onboarding'>): ReactElement {
  const {t} = useLocalizer();
  const {bottom} = useSafeAreaInsets();
  const {rateForm, analyticsEnabled, setAnalyticsEnabled, completeOnboarding} =
    useOnboardingScreen();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const rateCardTopRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({y: rateCardTopRef.current - spacing.md}),
    );
    return () => subscription.remove();
  }, []);

  // Continue scrolls with the page, so that nobody reaches it without passing the disclaimer.
  return (
    <PageFrame>
      <PageScrollView
        ref={scrollRef}
        contentContainerStyle={{paddingBottom: bottom + spacing.xs}}>
        <View style={styles.introduction}>
          <AppMark size={56} />
          <Typography
            role="heading"
            variant="title"
            maxFontSizeMultiplier={maxFontScales.constrained}
            style={styles.title}>
            {t('onboarding.title')}
          </Typography>
          <Typography color="textMuted">{t('onboarding.subtitle')}</Typography>
        </View>
        <View
          onLayout={({nativeEvent}) => {
            rateCardTopRef.current = nativeEvent.layout.y;
          }}>
          <HourlyRateCard form={rateForm} />
        </View>
        <RowGroup>
          <SwitchRow
            title={t('settings.analytics')}
            subtitle={t('settings.analyticsHint')}
            isOn={analyticsEnabled}
            onChange={setAnalyticsEnabled}
          />
        </RowGroup>
        <View style={styles.disclaimer}>
          <Icon name="info" color="textMuted" size={18} />
          <Typography
            variant="small"
            color="textMuted"
            style={styles.disclaimerText}>
            {t('common.disclaimer')}
          </Typography>
        </View>
        <View>
          <Button
            label={t('common.continue')}
            onPress={completeOnboarding}
            isDisabled={rateForm.rateField.errorMessage !== null}
          />
          <TextButton
            label={t('settings.privacyPolicy')}
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
        </View>
      </PageScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: {maxWidth: 300, marginTop: spacing.md},
  disclaimer: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: 'auto',
    paddingHorizontal: spacing.xs,
  },
  disclaimerText: {flex: 1},
});
