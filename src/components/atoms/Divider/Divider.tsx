import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '@context/ThemeContext';

/** Horizontal in a column, and vertical in a row. */
export function Divider({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.divider, {backgroundColor: colors.border}, style]} />
  );
}

const styles = StyleSheet.create({
  divider: {minHeight: 1, minWidth: 1, alignSelf: 'stretch'},
});
