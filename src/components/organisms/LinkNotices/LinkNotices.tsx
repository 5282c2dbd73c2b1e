import type {ReactElement} from 'react';
import {Banner} from '@components/molecules/Banner';
import {useLocalizer} from '@context/LocalizerContext';
import type {LinkNoticeState} from '@interfaces/forms';

export function LinkNotices({
  notices,
  dismiss,
  retry,
  unlockPro,
}: LinkNoticeState): ReactElement[] {
  const {t} = useLocalizer();
  const dismissAction = {label: t('common.ok'), onPress: dismiss};
  const retryAction = {label: t('common.retry'), onPress: retry};
  const proAction = {label: t('common.seePro'), onPress: unlockPro};
  const propsByNotice = {
    loading: {tone: 'primary'},
    filled: {tone: 'primary', action: dismissAction},
    amountHidden: {tone: 'primary', action: dismissAction},
    invalid: {tone: 'warning', action: dismissAction},
    lookupFailed: {tone: 'warning', action: retryAction},
    assetsLimited: {tone: 'primary', action: proAction},
    dcaLocked: {tone: 'primary', action: proAction},
  } as const;
  return notices.map(notice => (
    <Banner
      key={notice}
      icon="link"
      text={t(`linkNotice.${notice}`)}
      {...propsByNotice[notice]}
    />
  ));
}
