import type {ReactElement} from 'react';
import {Button} from '@components/atoms/Button';
import {Typography} from '@components/atoms/Typography';
import {IconTile} from '@components/molecules/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {StatusView} from '@components/molecules/StatusView';
import {PageScrollView} from '@components/templates/PageScrollView';
import {StackPage} from '@components/templates/StackPage';
import {useLocalizer} from '@context/LocalizerContext';
import {usePaywallScreen} from '@hooks/screens/usePaywallScreen';
import type {RootScreenProps} from '@interfaces/routes';
import {OfferCard} from './partials/OfferCard';
import {PurchaseActions} from './partials/PurchaseActions';

const FEATURES = [
  {name: 'dca', icon: 'repeat'},
  {name: 'compare', icon: 'chart'},
  {name: 'saved', icon: 'bookmark'},
] as const;

export function PaywallScreen({
  navigation,
}: RootScreenProps<'Paywall'>): ReactElement {
  const {t} = useLocalizer();
  const state = usePaywallScreen();
  const footer = state.isPro ? (
    <Button label={t('common.continue')} onPress={navigation.goBack} />
  ) : (
    <PurchaseActions state={state} />
  );

  return (
    <StackPage
      dismissType="close"
      onDismiss={navigation.goBack}
      footer={footer}>
      <PageScrollView>
        {state.isPro ? (
          <StatusView
            icon="check"
            tone="gain"
            title={t(
              state.isRestored
                ? 'paywall.ownedTitle'
                : 'paywall.purchasedTitle',
            )}
            message={t('paywall.ownedMessage')}
          />
        ) : (
          <OfferCard />
        )}
        <RowGroup>
          {FEATURES.map(({name, icon}) => (
            <ListRow
              key={name}
              leading={
                <IconTile icon={icon} tone={state.isPro ? 'gain' : 'primary'} />
              }
              title={t(`paywall.features.${name}.title`)}
              subtitle={
                state.isPro ? undefined : t(`paywall.features.${name}.subtitle`)
              }
            />
          ))}
        </RowGroup>
        {!state.isPro && (
          <Typography variant="small" color="textMuted" align="center">
            {t('paywall.freeFeatures')}
          </Typography>
        )}
      </PageScrollView>
    </StackPage>
  );
}
