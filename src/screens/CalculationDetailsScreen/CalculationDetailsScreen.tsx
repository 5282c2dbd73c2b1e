import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '@components/atoms/Button';
import {Divider} from '@components/atoms/Divider';
import {ValueRow} from '@components/molecules/ValueRow';
import {StackPage} from '@components/templates/StackPage';
import {SCREEN_MARGIN, spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {useCalculationDetailsScreen} from '@hooks/screens/useCalculationDetailsScreen';
import type {RootScreenProps} from '@interfaces/routes';
import {describeLedgerRow} from './mappers';
import {CalculationSteps} from './partials/CalculationSteps';

export function CalculationDetailsScreen({
  navigation,
  route,
}: RootScreenProps<'CalculationDetails'>): ReactElement {
  const localizer = useLocalizer();
  const {t} = localizer;
  const {input, symbol} = route.params;
  const {holding, rows, isExporting, exportCsv} = useCalculationDetailsScreen(
    input,
    symbol,
  );
  return (
    <StackPage
      title={t('details.title')}
      dismissType="back"
      onDismiss={navigation.goBack}
      footer={
        <Button
          variant="secondary"
          icon="share"
          label={t('details.export')}
          isBusy={isExporting}
          onPress={exportCsv}
        />
      }>
      {holding && (
        <FlatList
          data={rows}
          renderItem={({item}) => (
            <ValueRow {...describeLedgerRow(item, holding.asset, localizer)} />
          )}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <CalculationSteps input={input} holding={holding} />
          }
          ListHeaderComponentStyle={styles.header}
          contentContainerStyle={styles.content}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  // Rows line up with the section headers, which are inset from the cards.
  content: {
    paddingHorizontal: SCREEN_MARGIN + spacing.xs,
    paddingBottom: SCREEN_MARGIN,
  },
  header: {marginHorizontal: -spacing.xs},
});
