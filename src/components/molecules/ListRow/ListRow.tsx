import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {RichText} from '@components/atoms/RichText';
import {Touchable, type TouchableProps} from '@components/atoms/Touchable';
import {Typography} from '@components/atoms/Typography';
import {spacing} from '@constants/layout';
import type {ColorName} from '@constants/theme';
import type {FontWeight} from '@constants/typography';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-busy' | 'disabled' | 'style'
> {
  title: string;
  titleWeight?: FontWeight;
  titleColor?: ColorName;
  /** A field's name, above the title. */
  label?: string;
  subtitle?: string;
  /** A setting's current value, before the chevron. */
  valueText?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. `null` shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  label,
  subtitle,
  valueText,
  leading,
  titleWeight = leading || label ? 'semibold' : 'regular',
  onPress,
  trailing = onPress && <Icon name="forward" color="textMuted" size={12} />,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {label !== undefined && (
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
        )}
        <RichText
          weight={titleWeight}
          color={titleColor}
          emphasis={{weight: 'semibold'}}>
          {title}
        </RichText>
        {subtitle !== undefined && (
          <Typography variant="small" color="textMuted">
            {subtitle}
          </Typography>
        )}
      </View>
      {valueText !== undefined && (
        <Typography isFitted color="textMuted" style={styles.value}>
          {valueText}
        </Typography>
      )}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  value: {maxWidth: '50%'},
});
