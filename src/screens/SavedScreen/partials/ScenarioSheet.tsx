import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {Divider} from '@components/atoms/Divider';
import {FieldMessage} from '@components/molecules/FieldMessage';
import {IconTile} from '@components/molecules/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {TextField} from '@components/molecules/TextField';
import {ModalSheet} from '@components/organisms/ModalSheet';
import {useLocalizer} from '@context/LocalizerContext';
import {MAX_TITLE_LENGTH} from '@domain/scenario';
import type {
  ScenarioActions,
  ScenarioSheetState,
} from '@hooks/saved/useScenarioActions';

interface ScenarioSheetProps {
  sheet: ScenarioSheetState;
  actions: ScenarioActions;
}

export function ScenarioSheet({
  sheet,
  actions,
}: ScenarioSheetProps): ReactElement {
  const {t} = useLocalizer();
  const {scenario, mode, isOpen, titleField, saveTitle, close} = sheet;

  if (mode === 'rename') {
    return (
      <ModalSheet
        title={t('saved.rename')}
        isOpen={isOpen}
        onClose={close}
        footer={<Button label={t('common.save')} onPress={saveTitle} />}>
        <TextField
          label={t('saved.titleLabel')}
          field={titleField}
          autoFocus
          selectTextOnFocus
          maxLength={MAX_TITLE_LENGTH}
          onSubmitEditing={saveTitle}
        />
        <FieldMessage
          errorMessage={titleField.errorMessage}
          hint={t('saved.titleHint', {limit: MAX_TITLE_LENGTH})}
        />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title={scenario.title} isOpen={isOpen} onClose={close}>
      <View>
        <ListRow
          leading={<IconTile icon="edit" />}
          title={t('saved.rename')}
          trailing={null}
          onPress={() => actions.rename(scenario)}
        />
        <Divider />
        <ListRow
          leading={<IconTile icon="delete" tone="loss" />}
          title={t('saved.delete')}
          titleColor="loss"
          trailing={null}
          onPress={() => actions.delete(scenario)}
        />
      </View>
    </ModalSheet>
  );
}
