import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '@context/ThemeContext';

/** Keeps a page clear of the status bar and the keyboard. Edge-to-edge Android needs the padding too. */
export function PageFrame({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
});
