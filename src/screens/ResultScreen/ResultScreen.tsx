import type {ReactElement} from 'react';
import {HourlyRateSheet} from '@components/organisms/HourlyRateSheet';
import {PageScrollView} from '@components/templates/PageScrollView';
import {StackPage} from '@components/templates/StackPage';
import {useLocalizer} from '@context/LocalizerContext';
import {useResultScreen} from '@hooks/screens/useResultScreen';
import type {RootScreenProps} from '@interfaces/routes';
import {CacheBanners} from './partials/CacheBanners';
import {DateErrorView} from './partials/DateErrorView';
import {PriceErrorView} from './partials/PriceErrorView';
import {ResultActions} from './partials/ResultActions';
import {ResultContent} from './partials/ResultContent';
import {ResultHeader} from './partials/ResultHeader';
import {ResultSkeleton} from './partials/ResultSkeleton';

/** The result of a lump sum, a DCA plan or a comparison. */
export function ResultScreen({
  navigation,
  route,
}: RootScreenProps<'Result'>): ReactElement {
  const {t} = useLocalizer();
  const state = useResultScreen(route.params.input);
  const {input, result, selectedHolding} = state;
  const holdings = result.status === 'ready' ? result.holdings : null;

  return (
    <StackPage
      title={t(input.kind === 'compare' ? 'comparison.title' : 'result.title')}
      dismissType="back"
      onDismiss={navigation.goBack}
      footer={
        (holdings || result.status === 'loading') && (
          <ResultActions
            isDisabled={!holdings}
            isSaved={state.isSaved}
            onSave={state.save}
            onShare={state.openShare}
          />
        )
      }>
      <PageScrollView>
        {(holdings || result.status === 'invalid') && state.isFromCache && (
          <CacheBanners state={state} holdings={holdings} />
        )}
        <ResultHeader
          input={input}
          holdings={holdings}
          onEdit={state.editInputs}
        />
        {result.status === 'loading' && <ResultSkeleton input={input} />}
        {result.status === 'failed' && (
          <PriceErrorView failure={result} onRetry={state.retry} />
        )}
        {result.status === 'invalid' && (
          <DateErrorView state={state} error={result.dateError} />
        )}
        {holdings && selectedHolding && (
          <ResultContent
            state={state}
            holdings={holdings}
            selectedHolding={selectedHolding}
          />
        )}
      </PageScrollView>
      <HourlyRateSheet editor={state.rateEditor} />
    </StackPage>
  );
}
