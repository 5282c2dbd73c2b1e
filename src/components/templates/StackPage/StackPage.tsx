import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@components/atoms/IconButton';
import {Typography} from '@components/atoms/Typography';
import {MIN_TOUCH_SIZE, spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {PageFooter} from '../PageFooter';
import {PageFrame} from '../PageFrame';

interface StackPageProps {
  title?: string;
  /** `back` for a pushed screen, `close` for a modal one. */
  dismissType: 'back' | 'close';
  onDismiss: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs. */
export function StackPage({
  title,
  dismissType,
  onDismiss,
  footer,
  children,
}: StackPageProps): ReactElement {
  const {t} = useLocalizer();
  const {bottom} = useSafeAreaInsets();
  return (
    <PageFrame>
      <View style={styles.header}>
        <IconButton
          icon={dismissType}
          label={t(`common.${dismissType}`)}
          onPress={onDismiss}
        />
        {title !== undefined && (
          <Typography
            role="heading"
            isFitted
            weight="semibold"
            align="center"
            style={styles.title}>
            {title}
          </Typography>
        )}
      </View>
      <View style={[styles.body, {paddingBottom: bottom}]}>
        {children}
        {footer && <PageFooter>{footer}</PageFooter>}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  title: {flex: 1, marginRight: MIN_TOUCH_SIZE},
  body: {flex: 1},
});
