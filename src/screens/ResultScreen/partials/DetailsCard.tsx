import type {ReactElement} from 'react';
import {IconTile} from '@components/molecules/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {useLocalizer} from '@context/LocalizerContext';
import type {Holding} from '@domain/scenarioResult';
import {describeUnits} from '@i18n/scenarioMessages';

interface DetailsCardProps {
  holding: Holding;
  onPress: () => void;
}

export function DetailsCard({
  holding: {asset, simulation},
  onPress,
}: DetailsCardProps): ReactElement {
  const localizer = useLocalizer();
  const {t, formatUnits, formatPrice} = localizer;
  const subtitle =
    simulation.purchases.length > 1
      ? t('details.ledgerTitle')
      : t('details.unitsAtPrice', {
          units: describeUnits(formatUnits(simulation.units), asset, localizer),
          price: formatPrice(simulation.purchases[0].price),
        });
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="list" />}
        title={t('details.title')}
        subtitle={subtitle}
        onPress={onPress}
      />
    </RowGroup>
  );
}
