import type {ReactElement} from 'react';
import {Banner} from '@components/molecules/Banner';
import {useLocalizer} from '@context/LocalizerContext';
import type {LinkNoticeState} from '@interfaces/forms';

export function LinkNoticeBanner({
  notice,
  dismiss,
  retry,
  unlockPro,
}: LinkNoticeState): ReactElement {
  const {t} = useLocalizer();
  const dismissAction = {label: t('common.ok'), onPress: dismiss};
  const proAction = {label: t('common.seePro'), onPress: unlockPro};
  const {tone, action} = (
    {
      filled: {tone: 'primary', action: dismissAction},
      amountHidden: {tone: 'primary', action: dismissAction},
      invalid: {tone: 'warning', action: dismissAction},
      lookupFailed: {
        tone: 'warning',
        action: {label: t('common.retry'), onPress: retry},
      },
      assetsLimited: {tone: 'primary', action: proAction},
      dcaLocked: {tone: 'primary', action: proAction},
    } as const
  )[notice];
  return (
    <Banner
      icon="link"
      tone={tone}
      text={t(`linkNotice.${notice}`)}
      action={action}
    />
  );
}
