import {useState, type ReactElement, type ReactNode} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useLocalizer} from '@context/LocalizerContext';
import {getIndexAtX, type ChartScale} from '@domain/chartGeometry';
import {describePoint} from '../mappers';
import type {Scrub} from '../useScrub';

/** The largest number of screen reader steps from the first date to the last. */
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
  const [steppedIndex, setSteppedIndex] = useState(Infinity);
  const {lastIndex} = data;
  const accessibilityIndex = Math.min(steppedIndex, lastIndex);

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

  function describeIndex(index: number): string {
    return describePoint(data, index, lineNames, localizer);
  }

  function handleStep({nativeEvent}: AccessibilityActionEvent): void {
    const stepSize = Math.ceil(lastIndex / STEP_COUNT);
    const change =
      nativeEvent.actionName === 'increment' ? stepSize : -stepSize;
    const index = Math.min(Math.max(accessibilityIndex + change, 0), lastIndex);
    setSteppedIndex(index);
    activeIndex.set(index);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // `role="slider"` does not make a view adjustable on iOS.
        accessibilityRole="adjustable"
        aria-label={localizer.t('chart.summary', {
          first: describeIndex(0),
          last: describeIndex(lastIndex),
        })}
        aria-valuetext={describeIndex(accessibilityIndex)}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={handleStep}
        style={{height: scale.height}}>
        {children}
      </View>
    </GestureDetector>
  );
}
