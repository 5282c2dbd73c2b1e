import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, spacing} from '@constants/layout';
import {shadows} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';

export function Surface({style, ...props}: ViewProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.surface,
        {backgroundColor: colors.surface, borderColor: colors.border},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  surface: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
});
