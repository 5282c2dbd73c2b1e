import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {RowGroup} from '@components/molecules/RowGroup';
import {RowSkeleton} from '@components/molecules/RowSkeleton';
import {useLocalizer} from '@context/LocalizerContext';

const ROW_COUNT = 5;

export function AssetListSkeleton(): ReactElement {
  const {t} = useLocalizer();
  return (
    <RowGroup title={t('picker.searching')}>
      {range(ROW_COUNT).map(index => (
        <RowSkeleton key={index} />
      ))}
    </RowGroup>
  );
}
