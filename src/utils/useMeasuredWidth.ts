import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The width is 0 until the view that gets the handler as `onLayout` is laid out. */
export function useMeasuredWidth(): [
  number,
  (event: LayoutChangeEvent) => void,
] {
  const [width, setWidth] = useState(0);
  return [width, event => setWidth(event.nativeEvent.layout.width)];
}
