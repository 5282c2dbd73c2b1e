import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '@components/molecules/ListRow';
import {PageTitle} from '@components/molecules/PageTitle';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {HourlyRateSheet} from '@components/organisms/HourlyRateSheet';
import {PageFrame} from '@components/templates/PageFrame';
import {PageScrollView} from '@components/templates/PageScrollView';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';
import {APPEARANCES, LANGUAGE_PREFERENCES} from '@domain/settings';
import {useSettingsScreen} from '@hooks/screens/useSettingsScreen';
import {AboutSection} from './partials/AboutSection';
import {HoursPerDaySheet} from './partials/HoursPerDaySheet';
import {PlanCard} from './partials/PlanCard';
import {SelectRow} from './partials/SelectRow';

export function SettingsScreen(): ReactElement {
  const {t, formatAmount, formatNumber} = useLocalizer();
  const {colors} = useTheme();
  const state = useSettingsScreen();
  const {settings, updateSettings, rateEditor, hoursEditor, isRestoring} =
    state;
  const {hourlyRate, rateCurrency} = settings;

  return (
    <PageFrame>
      <PageScrollView>
        <PageTitle title={t('tabs.Settings')} />
        <PlanCard status={state.planStatus} onSeePro={state.openPaywall} />
        <RowGroup title={t('settings.workTimeSection')}>
          <ListRow
            title={t('settings.hourlyRate')}
            valueText={
              hourlyRate === null
                ? t('settings.notSet')
                : formatAmount(hourlyRate, rateCurrency)
            }
            onPress={rateEditor.open}
          />
          <ListRow
            title={t('settings.hoursPerDay')}
            valueText={formatNumber(settings.hoursPerDay)}
            onPress={hoursEditor.open}
          />
        </RowGroup>
        <RowGroup title={t('settings.appSection')}>
          <SelectRow
            title={t('settings.appearance')}
            options={APPEARANCES.map(value => ({
              value,
              label: t(`appearance.${value}`),
            }))}
            selectedValue={settings.appearance}
            onSelect={appearance => updateSettings({appearance})}
          />
          <SelectRow
            title={t('settings.language')}
            options={LANGUAGE_PREFERENCES.map(value => ({
              value,
              label: t(`language.${value}`),
            }))}
            selectedValue={settings.language}
            onSelect={language => updateSettings({language})}
          />
          <SwitchRow
            title={t('settings.analytics')}
            subtitle={t('settings.analyticsHint')}
            isOn={settings.analyticsEnabled}
            onChange={analyticsEnabled => updateSettings({analyticsEnabled})}
          />
          <ListRow
            title={t('settings.restore')}
            disabled={isRestoring}
            aria-busy={isRestoring}
            trailing={
              isRestoring ? (
                <ActivityIndicator color={colors.primary} />
              ) : undefined
            }
            onPress={state.restorePurchase}
          />
        </RowGroup>
        <AboutSection
          appInfo={state.appInfo}
          onOpenPrivacyPolicy={state.openPrivacyPolicy}
        />
      </PageScrollView>
      <HourlyRateSheet editor={rateEditor} />
      <HoursPerDaySheet editor={hoursEditor} />
    </PageFrame>
  );
}
