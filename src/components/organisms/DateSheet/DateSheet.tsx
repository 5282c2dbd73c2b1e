import {useEffect, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {Button} from '@components/atoms/Button';
import {TextButton} from '@components/atoms/TextButton';
import {Typography} from '@components/atoms/Typography';
import {useLocalizer} from '@context/LocalizerContext';
import type {CalendarDate} from '@domain/calendarDate';
import type {Action} from '@interfaces/action';
import {ModalSheet} from '../ModalSheet';
import type {DateBounds} from './mappers';
import {DateSelector} from './partials/DateSelector';

interface DateSheetProps {
  title: string;
  isOpen: boolean;
  initialDate: CalendarDate;
  bounds: DateBounds;
  caption?: string;
  secondaryAction?: Action;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  isOpen,
  initialDate,
  bounds,
  caption,
  secondaryAction,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const {t, formatDate} = useLocalizer();
  const [draftDate, setDraftDate] = useState<CalendarDate | null>(null);
  const date = draftDate ?? initialDate;

  // iOS would bring the amount's keypad back when the sheet closes.
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  function closeAfter(action?: () => void): void {
    action?.();
    setDraftDate(null);
    onClose();
  }

  return (
    <ModalSheet
      title={title}
      isOpen={isOpen}
      onClose={() => closeAfter()}
      footer={
        <>
          <Button
            label={t('common.useDate', {date: formatDate(date)})}
            onPress={() => closeAfter(() => onSelect(date))}
          />
          {secondaryAction && (
            <TextButton
              label={secondaryAction.label}
              onPress={() => closeAfter(secondaryAction.onPress)}
            />
          )}
        </>
      }>
      <DateSelector date={date} bounds={bounds} onChange={setDraftDate} />
      {caption !== undefined && (
        <Typography variant="caption" color="textMuted" align="center">
          {caption}
        </Typography>
      )}
    </ModalSheet>
  );
}
