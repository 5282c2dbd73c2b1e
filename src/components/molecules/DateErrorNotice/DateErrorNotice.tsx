import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AlertText} from '@components/atoms/AlertText';
import {TextButton} from '@components/atoms/TextButton';
import {radius, spacing} from '@constants/layout';
import {useTheme} from '@context/ThemeContext';
import type {CalendarDate} from '@domain/calendarDate';
import type {DateErrorMessage} from '@i18n/errorMessages';

interface DateErrorNoticeProps {
  message: DateErrorMessage;
  onUseDate: (date: CalendarDate) => void;
}

export function DateErrorNotice({
  message: {text, suggestion},
  onUseDate,
}: DateErrorNoticeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.notice, {backgroundColor: colors.warningTint}]}>
      <AlertText variant="small" weight="medium" color="warning">
        {text}
      </AlertText>
      {suggestion && (
        <TextButton
          label={suggestion.label}
          onPress={() => onUseDate(suggestion.date)}
          style={styles.suggestion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radius.input,
  },
  suggestion: {
    alignSelf: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
