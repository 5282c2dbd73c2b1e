import type {ReactElement} from 'react';
import {Banner} from '@components/molecules/Banner';
import {RowGroup} from '@components/molecules/RowGroup';
import {StatusView} from '@components/molecules/StatusView';
import {PageScrollView} from '@components/templates/PageScrollView';
import {StackPage} from '@components/templates/StackPage';
import {useLocalizer} from '@context/LocalizerContext';
import {useAssetPickerScreen} from '@hooks/screens/useAssetPickerScreen';
import type {RootScreenProps} from '@interfaces/routes';
import {AssetListSkeleton} from './partials/AssetListSkeleton';
import {AssetRow} from './partials/AssetRow';
import {SearchField} from './partials/SearchField';

export function AssetPickerScreen({
  navigation,
  route,
}: RootScreenProps<'AssetPicker'>): ReactElement {
  const {t} = useLocalizer();
  const {text, setText, sections, isSearching, errorKind, retry, selectAsset} =
    useAssetPickerScreen();
  const retryAction = {label: t('common.retry'), onPress: retry};
  const errorName = errorKind === 'unreachable' ? 'offline' : 'error';
  const errorIcon = errorKind === 'unreachable' ? 'wifi' : 'warning';

  function renderEmptyState(): ReactElement {
    if (isSearching) {
      return <AssetListSkeleton />;
    }
    return errorKind ? (
      <StatusView
        icon={errorIcon}
        title={t(`picker.${errorName}.title`)}
        message={t(`picker.${errorName}.message`)}
        action={{...retryAction, icon: 'retry'}}
      />
    ) : (
      <StatusView
        icon="search"
        title={t('picker.noMatch.title')}
        message={t('picker.noMatch.message')}
      />
    );
  }

  return (
    <StackPage
      title={t('form.chooseAsset')}
      dismissType="close"
      onDismiss={navigation.goBack}>
      <SearchField
        text={text}
        onChangeText={setText}
        isSearching={isSearching}
      />
      <PageScrollView>
        {sections.length === 0 && renderEmptyState()}
        {sections.length > 0 && errorKind && (
          <Banner
            tone="warning"
            icon={errorIcon}
            text={t(`picker.${errorName}.banner`)}
            action={retryAction}
          />
        )}
        {sections.map(({name, assets}) => (
          <RowGroup key={name} title={t(`picker.section.${name}`)}>
            {assets.map(asset => (
              <AssetRow
                key={asset.symbol}
                asset={asset}
                isExcluded={route.params.excludedSymbols.includes(asset.symbol)}
                onSelect={selectAsset}
              />
            ))}
          </RowGroup>
        ))}
      </PageScrollView>
    </StackPage>
  );
}
