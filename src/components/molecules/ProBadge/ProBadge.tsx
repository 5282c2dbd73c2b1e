import type {ReactElement} from 'react';
import {Badge} from '@components/atoms/Badge';
import {useLocalizer} from '@context/LocalizerContext';

export function ProBadge(): ReactElement {
  const {t} = useLocalizer();
  return <Badge tone="primary" icon="lock" label={t('common.pro')} />;
}
