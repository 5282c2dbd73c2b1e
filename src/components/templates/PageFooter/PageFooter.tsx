import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, spacing} from '@constants/layout';
import {useTheme} from '@context/ThemeContext';

/** Holds a page's main actions below its scrolling content. */
export function PageFooter({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.footer, {borderColor: colors.border}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
