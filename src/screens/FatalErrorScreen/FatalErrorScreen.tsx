import type {ReactElement} from 'react';
import {StatusView} from '@components/molecules/StatusView';
import {PageFrame} from '@components/templates/PageFrame';
import {PageScrollView} from '@components/templates/PageScrollView';
import {useLocalizer} from '@context/LocalizerContext';

interface FatalErrorScreenProps {
  cause: 'storage' | 'crash';
  onRecover: () => void;
}

export function FatalErrorScreen({
  cause,
  onRecover,
}: FatalErrorScreenProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <PageFrame>
      <PageScrollView>
        <StatusView
          icon="warning"
          tone="warning"
          title={t(`fatalError.${cause}.title`)}
          message={t(`fatalError.${cause}.message`)}
          action={{
            label: t(`fatalError.${cause}.action`),
            icon: 'retry',
            onPress: onRecover,
          }}
        />
      </PageScrollView>
    </PageFrame>
  );
}
