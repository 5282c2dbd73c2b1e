import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Surface} from '@components/atoms/Surface';
import {Typography} from '@components/atoms/Typography';
import {AssetTile} from '@components/molecules/AssetTile';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {ValueRow} from '@components/molecules/ValueRow';
import {SURFACE_SPACING, spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {ScenarioInput} from '@domain/scenarioInput';
import type {Holding} from '@domain/scenarioResult';
import {describeInput} from '@i18n/scenarioMessages';
import {buildPurchaseSteps, buildValuationSteps} from '../mappers';

const ASSUMPTIONS = ['costs', 'fractions', 'dividends', 'source'] as const;

interface CalculationStepsProps {
  input: ScenarioInput;
  holding: Holding;
}

export function CalculationSteps({
  input,
  holding,
}: CalculationStepsProps): ReactElement {
  const localizer = useLocalizer();
  const {t} = localizer;
  const sections = [
    {
      title: t('details.purchaseSection'),
      steps: buildPurchaseSteps(holding, localizer),
    },
    {
      title: t('details.valuationSection'),
      steps: buildValuationSteps(holding, localizer),
    },
  ];
  return (
    <View style={styles.steps}>
      <ListRow
        leading={<AssetTile asset={holding.asset} />}
        title={holding.asset.name}
        subtitle={describeInput(input, localizer)}
        style={styles.asset}
      />
      {sections.map(({title, steps}) => (
        <RowGroup key={title} title={title}>
          {steps.map(step => (
            <ValueRow key={step.title} {...step} />
          ))}
        </RowGroup>
      ))}
      <View>
        <SectionHeader title={t('details.assumptionsTitle')} />
        <Surface style={styles.assumptions}>
          {ASSUMPTIONS.map(name => (
            <Typography key={name} variant="small" color="textMuted">
              {t(`details.assumptions.${name}`)}
            </Typography>
          ))}
        </Surface>
      </View>
      <SectionHeader title={t('details.ledgerTitle')} />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {gap: SURFACE_SPACING, marginBottom: -spacing.sm},
  asset: {paddingVertical: 0},
  assumptions: {gap: spacing.sm},
});
