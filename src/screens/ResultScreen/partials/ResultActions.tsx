import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';

interface ResultActionsProps {
  isDisabled: boolean;
  isSaved: boolean;
  onSave: () => void;
  onShare: () => void;
}

export function ResultActions({
  isDisabled,
  isSaved,
  onSave,
  onShare,
}: ResultActionsProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <View style={styles.row}>
      <Button
        variant={isSaved ? 'success' : 'secondary'}
        icon={isSaved ? 'check' : 'bookmark'}
        label={t(isSaved ? 'result.saved' : 'common.save')}
        isDisabled={isDisabled}
        onPress={onSave}
        style={styles.button}
      />
      <Button
        icon="share"
        label={t('common.share')}
        isDisabled={isDisabled}
        onPress={onShare}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1},
});
