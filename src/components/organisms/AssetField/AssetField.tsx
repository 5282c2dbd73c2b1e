import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@components/atoms/IconButton';
import {AssetTile} from '@components/molecules/AssetTile';
import {IconTile} from '@components/molecules/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {Asset} from '@domain/asset';

interface AssetFieldProps {
  label: string;
  asset: Asset | null;
  onPress: () => void;
  onRemove?: () => void;
}

export function AssetField({
  label,
  asset,
  onPress,
  onRemove,
}: AssetFieldProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <View style={styles.field}>
      <ListRow
        label={label}
        title={asset?.name ?? t('form.chooseAsset')}
        titleColor={asset ? 'text' : 'primary'}
        leading={
          asset ? <AssetTile asset={asset} /> : <IconTile icon="search" />
        }
        trailing={onRemove ? null : undefined}
        onPress={onPress}
        style={styles.row}
      />
      {onRemove && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('compare.removeAsset', {asset: asset?.shortName ?? label})}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1},
  removeButton: {marginRight: -spacing.md},
});
