import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {spacing} from '@constants/layout';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function PageTitle({
  title,
  subtitle,
  trailing,
}: PageTitleProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Typography role="heading" variant="title" isFitted>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography color="textMuted">{subtitle}</Typography>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingLeft: spacing.xs,
  },
  text: {flex: 1},
});
