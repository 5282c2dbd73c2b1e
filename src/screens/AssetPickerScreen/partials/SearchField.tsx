import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {TextField} from '@components/molecules/TextField';
import {SCREEN_MARGIN, spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';

/** The server's limit. */
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  isSearching: boolean;
}

export function SearchField({
  text,
  onChangeText,
  isSearching,
}: SearchFieldProps): ReactElement {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  return (
    <View style={styles.field}>
      <TextField
        label={t('picker.placeholder')}
        placeholder={t('picker.placeholder')}
        field={{text, onChangeText, errorMessage: null}}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        leading={
          <View style={styles.icon}>
            {isSearching ? (
              <ActivityIndicator
                aria-label={t('picker.searching')}
                color={colors.textMuted}
              />
            ) : (
              <Icon name="search" color="textMuted" />
            )}
          </View>
        }
        trailing={
          text !== '' && (
            <IconButton
              icon="clear"
              color="textMuted"
              label={t('picker.clear')}
              onPress={() => onChangeText('')}
              style={styles.clear}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md},
  icon: {width: 20, alignItems: 'center'},
  clear: {marginRight: -spacing.md},
});
