import {useState, type ReactElement, type ReactNode} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useLocalizer} from '@context/LocalizerContext';
import {getIndexAtX, type ChartScale} from '@domain/chartGeometry';
import {describePoint} from '../mappers';
import type {Scrub} from '../useScrub';

/** The number of screen reader steps from the first date to the last. */
const STEP_COUNT = 20;
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface ScrubAreaProps {
  scrub: Scrub;
  scale: ChartScale;
  lineNames: string[];
  children: ReactNode;
}

/** Moves the scrub position with a horizontal drag, or with a screen reader's adjust gesture. */
export function ScrubArea({
  scrub: {data, activeIndex},
  scale,
  lineNames,
  children,
}: ScrubAreaProps): ReactElement {
  const localizer = useLocalizer();
  const [step, setStep] = useState(STEP_COUNT);
  const {lastIndex} = data;

  const moveCursor = ({x}: {x: number}): void => {
    'worklet';
    activeIndex.set(getIndexAtX(scale, x, lastIndex));
  };
  const gesture = usePanGesture({
    // A vertical drag fails this gesture and scrolls the page.
    activeOffsetX: [-4, 4],
    failOffsetY: [-10, 10],
    onBegin: moveCursor,
    onUpdate: moveCursor,
    onFinalize: () => {
      'worklet';
      activeIndex.set(null);
    },
  });

  function getStepIndex(stepNumber: number): number {
    return Math.round((stepNumber / STEP_COUNT) * lastIndex);
  }

  function describeStep(stepNumber: number): string {
    return describePoint(data, getStepIndex(stepNumber), lineNames, localizer);
  }

  function handleStep({nativeEvent}: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextStep = Math.min(Math.max(step + change, 0), STEP_COUNT);
    setStep(nextStep);
    activeIndex.set(getStepIndex(nextStep));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={localizer.t('chart.summary', {
          first: describeStep(0),
          last: describeStep(STEP_COUNT),
        })}
        aria-valuetext={describeStep(step)}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={handleStep}
        style={{height: scale.height}}>
        {children}
      </View>
    </GestureDetector>
  );
}
