import {useRef, type ComponentRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Touchable} from '@components/atoms/Touchable';
import {Typography} from '@components/atoms/Typography';
import {MIN_TOUCH_SIZE, radius, SCREEN_MARGIN} from '@constants/layout';
import type {ColorName} from '@constants/theme';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';
import type {CalendarDate} from '@domain/calendarDate';
import {
  buildDateCells,
  buildMonthLayout,
  type DateBounds,
  type DateCell,
  type DatePartName,
} from '../mappers';

const CELL_PADDING = 3;
const WEEKDAY_ROW_HEIGHT = 20;
const GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + 6 * MIN_TOUCH_SIZE;

const LAYOUTS = {
  year: {columnCount: 4, rowHeight: 52},
  month: {columnCount: 3, rowHeight: GRID_HEIGHT / 4},
  day: {columnCount: 7, rowHeight: MIN_TOUCH_SIZE},
};

interface DateGridProps {
  date: CalendarDate;
  partName: DatePartName;
  bounds: DateBounds;
  onSelect: (date: CalendarDate) => void;
}

function getCellColors({isSelected, isMuted, isDisabled}: DateCell): {
  foreground: ColorName;
  background: ColorName;
} {
  if (isSelected) {
    return {foreground: 'onPrimary', background: 'primary'};
  }
  return isMuted || isDisabled
    ? {foreground: 'textMuted', background: 'surface'}
    : {foreground: 'text', background: 'background'};
}

export function DateGrid({
  date,
  partName,
  bounds,
  onSelect,
}: DateGridProps): ReactElement {
  const localizer = useLocalizer();
  const {colors} = useTheme();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const {columnCount, rowHeight} = LAYOUTS[partName];
  // On a narrow screen, the grid extends into the margins to keep the minimum touch size.
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const outset = Math.max(
    CELL_PADDING,
    (columnCount * (MIN_TOUCH_SIZE + 0.5) - contentWidth) / 2,
  );
  const cells = buildDateCells(date, partName, bounds, localizer);
  const monthLayout =
    partName === 'day' ? buildMonthLayout(date, localizer) : null;
  // Rounded down, so that a full row never exceeds 100% and wraps early.
  const widthPct = Math.floor(10_000 / columnCount) / 100;

  function scrollToSelection(): void {
    const rowIndex = Math.floor(
      cells.findIndex(cell => cell.isSelected) / columnCount,
    );
    scrollRef.current?.scrollTo({
      y: Math.max(0, (rowIndex - 2.5) * rowHeight),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      onContentSizeChange={scrollToSelection}
      style={[styles.scroll, {marginHorizontal: -outset}]}
      contentContainerStyle={styles.grid}>
      {monthLayout?.weekdayLabels.map((label, index) => (
        <Typography
          key={index}
          aria-hidden
          allowFontScaling={false}
          variant="caption"
          color="textMuted"
          align="center"
          style={[styles.weekday, {width: `${widthPct}%`}]}>
          {label}
        </Typography>
      ))}
      {monthLayout && (
        <View style={{width: `${widthPct * monthLayout.leadingCellCount}%`}} />
      )}
      {cells.map(cell => {
        const {foreground, background} = getCellColors(cell);
        return (
          <Touchable
            key={cell.label}
            role="radio"
            aria-checked={cell.isSelected}
            disabled={cell.isDisabled}
            onPress={() => onSelect(cell.date)}
            style={[
              styles.cell,
              {width: `${widthPct}%`, height: rowHeight},
              cell.isDisabled && styles.disabled,
            ]}>
            <View
              style={[styles.cellFill, {backgroundColor: colors[background]}]}>
              <Typography
                isFitted
                variant="small"
                weight="medium"
                color={foreground}>
                {cell.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {height: GRID_HEIGHT},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  weekday: {height: WEEKDAY_ROW_HEIGHT},
  cell: {minWidth: 0, padding: CELL_PADDING},
  cellFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  disabled: {opacity: 0.4},
});
