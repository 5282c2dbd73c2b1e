import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {spacing} from '@constants/layout';

export function SectionHeader({title}: {title: string}): ReactElement {
  return (
    <Typography
      role="heading"
      variant="overline"
      color="textMuted"
      style={styles.title}>
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    marginHorizontal: spacing.xs,
  },
});
