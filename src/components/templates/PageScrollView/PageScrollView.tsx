import type {ComponentProps, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SURFACE_SPACING, SCREEN_MARGIN} from '@constants/layout';

export function PageScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SURFACE_SPACING,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
  },
});
