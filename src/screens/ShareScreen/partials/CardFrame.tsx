import type {ComponentRef, ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radius, SCREEN_MARGIN} from '@constants/layout';
import {gradients, lightTheme, shadows} from '@constants/theme';
import {useGradientView} from '@context/GradientContext';
import {ThemeContext} from '@context/ThemeContext';

/** In points. The card is laid out at this size on every screen. */
export const CARD_SIZE = {width: 360, height: 450};

interface CardFrameProps {
  cardRef: Ref<ComponentRef<typeof View>>;
  onCardLayout: () => void;
  children: ReactNode;
}

/** Scales the preview and rounds its corners outside the captured view, so the image has neither. */
export function CardFrame({
  cardRef,
  onCardLayout,
  children,
}: CardFrameProps): ReactElement {
  const GradientView = useGradientView();
  const {width} = useWindowDimensions();
  const scale = (width - 2 * SCREEN_MARGIN) / CARD_SIZE.width;
  return (
    <View style={[styles.frame, {height: CARD_SIZE.height * scale}]}>
      <View style={[styles.clip, {transform: [{scale}]}]}>
        <View
          ref={cardRef}
          testID="share-card"
          collapsable={false}
          onLayout={onCardLayout}
          style={CARD_SIZE}>
          <GradientView
            colors={gradients.shareCard}
            style={StyleSheet.absoluteFill}
          />
          <ThemeContext value={lightTheme}>{children}</ThemeContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    boxShadow: shadows.raised,
  },
  clip: {...CARD_SIZE, overflow: 'hidden', borderRadius: radius.card},
});
