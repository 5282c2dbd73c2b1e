import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';

export function Disclaimer(): ReactElement {
  const {t} = useLocalizer();
  return (
    <Typography
      variant="caption"
      color="textMuted"
      align="center"
      style={styles.text}>
      {t('common.disclaimer')}
    </Typography>
  );
}

const styles = StyleSheet.create({
  text: {marginHorizontal: spacing.lg, marginVertical: spacing.xs},
});
