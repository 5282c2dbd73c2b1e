import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {IconTile} from '@components/molecules/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {useLocalizer} from '@context/LocalizerContext';
import {addDays, addMonths, type CalendarDate} from '@domain/calendarDate';
import {DateSheet} from '../DateSheet';

/** How far back the sheet opens when no date is chosen. */
const INITIAL_MONTHS_AGO = 120;
/** The narrowest window, at font scale 1, that fits two dates beside the tile. */
const MIN_INLINE_TILE_WINDOW_WIDTH = 360;

interface StartDateFieldProps {
  date: CalendarDate | null;
  earliestDate: CalendarDate | null;
  /** Says where `earliestDate` comes from. */
  caption?: string;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Shares its row with the end date. */
  isInline?: boolean;
}

export function StartDateField({
  date,
  earliestDate,
  caption,
  today,
  onChange,
  isInline,
}: StartDateFieldProps): ReactElement {
  const {t, formatDate} = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const defaultDate = addMonths(today, -INITIAL_MONTHS_AGO);
  const {width, fontScale} = useWindowDimensions();
  const hasTile =
    !isInline || width / fontScale >= MIN_INLINE_TILE_WINDOW_WIDTH;
  return (
    <>
      <ListRow
        label={t('form.startDate')}
        title={date ? formatDate(date) : t('form.chooseDate')}
        titleColor={date ? 'text' : 'primary'}
        leading={hasTile && <IconTile icon="calendar" />}
        trailing={isInline ? null : undefined}
        onPress={() => setIsOpen(true)}
        style={isInline && (hasTile ? styles.inlineWithTile : styles.inline)}
      />
      <DateSheet
        title={t('form.startDate')}
        isOpen={isOpen}
        initialDate={
          date ??
          (earliestDate && earliestDate > defaultDate
            ? earliestDate
            : defaultDate)
        }
        bounds={{softMin: earliestDate, max: addDays(today, -1)}}
        caption={caption}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inline: {flex: 1},
  // The basis is the tile's width, so that both dates have equal width.
  inlineWithTile: {flexGrow: 1, flexShrink: 1, flexBasis: 52},
});
