import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '@components/atoms/TextButton';
import {Typography} from '@components/atoms/Typography';
import {AssetTile} from '@components/molecules/AssetTile';
import {spacing} from '@constants/layout';
import {maxFontScales} from '@constants/typography';
import {useLocalizer} from '@context/LocalizerContext';
import type {ScenarioInput} from '@domain/scenarioInput';
import type {Holding} from '@domain/scenarioResult';
import {describeInput, preventDateWrapping} from '@i18n/scenarioMessages';
import {buildHeadline} from '../mappers';

interface ResultHeaderProps {
  input: ScenarioInput;
  holdings: Holding[] | null;
  onEdit: () => void;
}

export function ResultHeader({
  input,
  holdings,
  onEdit,
}: ResultHeaderProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <View style={styles.header}>
      {input.kind !== 'compare' && <AssetTile asset={input.assets[0]} />}
      <View style={styles.text}>
        <Typography
          role="heading"
          variant="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScales.constrained}>
          {buildHeadline(input, holdings, localizer)}
        </Typography>
        <Typography
          variant="small"
          color="textMuted"
          maxFontSizeMultiplier={maxFontScales.constrained}>
          {describeInput(input, preventDateWrapping(localizer))}
        </Typography>
      </View>
      <TextButton label={localizer.t('result.editInputs')} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
