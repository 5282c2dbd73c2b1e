import type {ReactElement} from 'react';
import {Badge} from '@components/atoms/Badge';
import {AssetTile} from '@components/molecules/AssetTile';
import {ListRow} from '@components/molecules/ListRow';
import {useLocalizer} from '@context/LocalizerContext';
import type {Asset} from '@domain/asset';

interface AssetRowProps {
  asset: Asset;
  /** The asset is in the comparison already. */
  isExcluded: boolean;
  onSelect: (asset: Asset) => void;
}

export function AssetRow({
  asset,
  isExcluded,
  onSelect,
}: AssetRowProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <ListRow
      title={asset.name}
      titleColor={isExcluded ? 'textMuted' : 'text'}
      subtitle={asset.symbol}
      leading={<AssetTile asset={asset} />}
      trailing={
        isExcluded ? (
          <Badge tone="gain" icon="check" label={t('picker.added')} />
        ) : (
          <Badge label={t(`assetType.${asset.type}`)} />
        )
      }
      disabled={isExcluded}
      onPress={() => onSelect(asset)}
    />
  );
}
