import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, spacing} from '@constants/layout';
import {brandTheme, gradients, shadows} from '@constants/theme';
import {useGradientView} from '@context/GradientContext';
import {ThemeContext} from '@context/ThemeContext';

interface BrandSurfaceProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The indigo card. Its children take their colours from `brandTheme`. */
export function BrandSurface({
  children,
  style,
}: BrandSurfaceProps): ReactElement {
  const GradientView = useGradientView();
  return (
    <View style={[styles.surface, style]}>
      <GradientView colors={gradients.brand} style={styles.gradient} />
      <ThemeContext value={brandTheme}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: gradients.brand[0],
    boxShadow: shadows.raised,
  },
  gradient: {position: 'absolute', inset: 0, borderRadius: radius.card},
});
