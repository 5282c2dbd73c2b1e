import {useState, type ReactElement} from 'react';
import {Linking} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {ModalSheet} from '@components/organisms/ModalSheet';
import {useLocalizer} from '@context/LocalizerContext';
import type {AppInfo} from '@interfaces/services';
import {ignoreError} from '@utils/ignoreError';

const DATA_PROVIDER_URL = 'https://www.tiingo.com';

interface AboutSectionProps {
  appInfo: AppInfo;
  onOpenPrivacyPolicy: () => void;
}

export function AboutSection({
  appInfo,
  onOpenPrivacyPolicy,
}: AboutSectionProps): ReactElement {
  const {t} = useLocalizer();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  return (
    <>
      <RowGroup title={t('settings.aboutSection')}>
        <ListRow
          title={t('settings.disclaimer')}
          onPress={() => setIsDisclaimerOpen(true)}
        />
        <ListRow
          title={t('settings.privacyPolicy')}
          onPress={onOpenPrivacyPolicy}
        />
        <ListRow
          role="link"
          title={t('settings.dataAttribution')}
          onPress={() => Linking.openURL(DATA_PROVIDER_URL).catch(ignoreError)}
        />
        <ListRow
          title={t('settings.version')}
          valueText={`${appInfo.version} (${appInfo.buildNumber})`}
        />
      </RowGroup>
      <ModalSheet
        title={t('settings.disclaimer')}
        isOpen={isDisclaimerOpen}
        onClose={() => setIsDisclaimerOpen(false)}>
        <Typography>{t('common.disclaimer')}</Typography>
        <Typography color="textMuted">
          {t('settings.disclaimerDetail')}
        </Typography>
      </ModalSheet>
    </>
  );
}
