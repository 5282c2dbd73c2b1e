import type {ComponentProps, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {CARD_GAP, SCREEN_MARGIN} from '@constants/layout';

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
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
  },
});
