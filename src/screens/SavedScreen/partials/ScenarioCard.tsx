import {useMemo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RichText} from '@components/atoms/RichText';
import {Surface} from '@components/atoms/Surface';
import {Typography} from '@components/atoms/Typography';
import {AssetTile} from '@components/molecules/AssetTile';
import {getGainLineStyle} from '@components/molecules/ChartLine';
import {IconTile} from '@components/molecules/IconTile';
import {Sparkline} from '@components/molecules/Sparkline';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {useToday} from '@context/RuntimeContext';
import {useTheme} from '@context/ThemeContext';
import type {Scenario} from '@domain/scenario';
import {getTrendColor} from '@utils/trendStyle';
import {describeScenario} from '../mappers';

const SPARKLINE_HEIGHT = 52;
/** As a fraction of the window's width. */
const SPARKLINE_WIDTH_RATIO = 0.26;

interface ScenarioCardProps {
  scenario: Scenario;
  hasRefreshFailed: boolean;
}

export function ScenarioCard({
  scenario,
  hasRefreshFailed,
}: ScenarioCardProps): ReactElement {
  const localizer = useLocalizer();
  const theme = useTheme();
  const today = useToday();
  const {width} = useWindowDimensions();
  const {subtitle, value, change, changeTrend, notes} = describeScenario(
    scenario,
    today,
    localizer,
  );
  const columns = useMemo(() => [scenario.sparkline], [scenario.sparkline]);

  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        {scenario.kind === 'compare' ? (
          <IconTile icon="chart" />
        ) : (
          <AssetTile asset={scenario.assets[0]} />
        )}
        <View style={styles.headerText}>
          <Typography weight="semibold" numberOfLines={2}>
            {scenario.title}
          </Typography>
          <Typography variant="small" color="textMuted">
            {subtitle}
          </Typography>
        </View>
      </View>
      <View style={styles.body}>
        <View style={styles.figures}>
          <Typography isFitted variant="cardFigure">
            {value}
          </Typography>
          <RichText
            variant="small"
            color="textMuted"
            emphasis={{weight: 'semibold', color: getTrendColor(changeTrend)}}>
            {change}
          </RichText>
          {notes.map(note => (
            <Typography key={note} variant="caption" color="textMuted">
              {note}
            </Typography>
          ))}
        </View>
        <Sparkline
          columns={columns}
          lineStyles={[
            getGainLineStyle(scenario.lastValue - scenario.lastInvested, theme),
          ]}
          width={Math.round(width * SPARKLINE_WIDTH_RATIO)}
          height={SPARKLINE_HEIGHT}
        />
      </View>
      {hasRefreshFailed && (
        <Typography variant="caption" weight="medium" color="warning">
          {localizer.t('saved.rowRefreshFailed', {
            date: localizer.formatDate(scenario.lastCloseDate),
          })}
        </Typography>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xl,
  },
  headerText: {flex: 1},
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  figures: {flexShrink: 1},
});
