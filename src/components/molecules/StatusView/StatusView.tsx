import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AlertText} from '@components/atoms/AlertText';
import {Button} from '@components/atoms/Button';
import type {IconName} from '@constants/icons';
import {spacing} from '@constants/layout';
import type {Tone} from '@constants/theme';
import type {Action} from '@interfaces/action';
import {IconTile} from '../IconTile';

interface StatusViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action & {icon?: IconName};
}

/** An empty, error or success state that fills the space of the content. */
export function StatusView({
  icon,
  tone,
  title,
  message,
  action,
}: StatusViewProps): ReactElement {
  return (
    <View style={styles.view}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AlertText variant="heading" align="center" style={styles.title}>
        {title}
      </AlertText>
      <AlertText color="textMuted" align="center" style={styles.message}>
        {message}
      </AlertText>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  title: {marginTop: spacing.sm},
  message: {maxWidth: 300},
  button: {
    minWidth: 180,
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
