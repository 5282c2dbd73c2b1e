import {useMutation} from '@tanstack/react-query';
import {useRef, useState, type ComponentRef, type RefObject} from 'react';
import type {View} from 'react-native';
import {useLocalizer} from '@context/LocalizerContext';
import {useRuntime, useSettings} from '@context/RuntimeContext';
import type {SettingsState} from '@context/stores/settingsStore';
import type {ScenarioInput} from '@domain/scenarioInput';
import type {Holding} from '@domain/scenarioResult';
import {buildShareLink} from '@domain/shareLink';
import type {WorkTime} from '@domain/workTime';
import {buildShareText} from '@i18n/shareMessages';
import {createDeferred} from '@utils/deferred';
import {useLoadedHoldings} from '../results/useLoadedHoldings';
import {useWorkTime} from '../results/useWorkTime';

const IMAGE_SIZE = {width: 1080, height: 1350};

type ShareMode = 'imageAndLink' | 'image' | 'link';

interface ShareScreenState extends SettingsState {
  holdings: Holding[] | null;
  workTime: WorkTime | null;
  cardRef: RefObject<ComponentRef<typeof View> | null>;
  handleCardLayout: () => void;
  share: (mode: ShareMode) => void;
  isSharing: boolean;
  /** Set after a failure. */
  retry: (() => void) | null;
}

export function useShareScreen(input: ScenarioInput): ShareScreenState {
  const localizer = useLocalizer();
  const {services, analytics} = useRuntime();
  const {settings, updateSettings} = useSettings();
  const holdings = useLoadedHoldings(input);
  const workTimeState = useWorkTime(holdings?.[0].simulation.gain ?? 0);
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const [cardLayout] = useState(createDeferred);

  async function captureCard(): Promise<string> {
    await cardLayout.promise;
    // The card is drawn in the frame after its layout.
    await new Promise(resolve => requestAnimationFrame(resolve));
    if (!cardRef.current) {
      throw new Error('cardRef is not attached to a view');
    }
    return services.viewCapture.capturePng(cardRef.current, IMAGE_SIZE);
  }

  function buildMessage(): string {
    const options = {isAmountHidden: settings.isShareAmountHidden};
    const link = buildShareLink(services.linkBaseUrl, input, options);
    return holdings
      ? `${buildShareText({input, holdings, ...options}, localizer)}\n${link}`
      : link;
  }

  const {mutate, isPending, isError, variables} = useMutation({
    mutationFn: async (mode: ShareMode) => {
      const outcome = await services.shareSheet.share({
        message: mode === 'image' ? undefined : buildMessage(),
        imageUri: mode === 'link' ? undefined : await captureCard(),
      });
      if (outcome === 'shared') {
        analytics.trackEvent('share');
      }
    },
  });

  return {
    settings,
    updateSettings,
    holdings,
    workTime: workTimeState.status === 'ready' ? workTimeState.workTime : null,
    cardRef,
    handleCardLayout: cardLayout.resolve,
    share: mutate,
    isSharing: isPending,
    retry: isError ? () => mutate(variables) : null,
  };
}
