import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@components/atoms/IconButton';
import {Typography} from '@components/atoms/Typography';
import {durationsMs, radius, SCREEN_MARGIN, spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';
import {registerOpenSheet} from '@utils/openSheets';

interface ModalSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** On a nested page of the sheet, the user's close actions call this instead of `onClose`. */
  onBack?: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Its children mount afresh each time that it opens. Android allows one open sheet at a time. */
export function ModalSheet({
  title,
  isOpen,
  onClose,
  onBack = onClose,
  footer,
  children,
}: ModalSheetProps): ReactElement | null {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const [isMounted, setIsMounted] = useState(false);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: durationsMs.medium,
        easing: Easing.out(Easing.cubic),
      }),
    );
    if (isOpen) {
      setIsMounted(true);
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), durationsMs.medium);
    return () => clearTimeout(timer);
  }, [isOpen, progress]);

  const closeSheet = useEffectEvent(onClose);
  useEffect(
    () => (isOpen ? registerOpenSheet(() => closeSheet()) : undefined),
    [isOpen],
  );

  const backdropOpacity = useAnimatedStyle(() => ({opacity: progress.get()}));
  const sheetPosition = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * height}],
  }));

  /** A press that is meant to close the keyboard must not discard the typed text. */
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onBack();
    }
  }

  if (!isOpen && !isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: colors.backdrop},
          backdropOpacity,
        ]}>
        <Pressable
          testID="sheet-backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, {paddingTop: insets.top + spacing.sm}]}>
        <Animated.View
          onAccessibilityEscape={onBack}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + spacing.md,
            },
            sheetPosition,
          ]}>
          <View style={styles.header}>
            <Typography
              role="heading"
              variant="heading"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </Typography>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onBack}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scroll}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1},
  scroll: {flexGrow: 0},
  content: {gap: spacing.md, paddingHorizontal: SCREEN_MARGIN},
  footer: {gap: spacing.xs, paddingTop: spacing.md},
});
