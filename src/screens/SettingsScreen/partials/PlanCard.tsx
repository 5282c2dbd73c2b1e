import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BrandSurface} from '@components/atoms/BrandSurface';
import {Button} from '@components/atoms/Button';
import {Icon} from '@components/atoms/Icon';
import {Typography} from '@components/atoms/Typography';
import {MIN_TOUCH_SIZE, radius, spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {PlanStatus} from '@hooks/screens/useSettingsScreen';

interface PlanCardProps {
  status: PlanStatus;
  onSeePro: () => void;
}

export function PlanCard({status, onSeePro}: PlanCardProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <BrandSurface style={styles.card}>
      <View accessible style={styles.text}>
        <Typography weight="semibold">
          {t(`settings.plan.${status}.title`)}
        </Typography>
        <Typography variant="small" color="textMuted">
          {t(`settings.plan.${status}.subtitle`)}
        </Typography>
      </View>
      {status === 'free' && (
        <Button
          label={t('common.seePro')}
          onPress={onSeePro}
          style={styles.button}
        />
      )}
      {status === 'pending' && (
        <Icon name="hourglass" color="textMuted" size={20} />
      )}
      {status === 'pro' && <Icon name="check" color="gain" size={20} />}
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: {flex: 1},
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});
