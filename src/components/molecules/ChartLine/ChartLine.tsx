import {useId, type ReactElement} from 'react';
import {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import type {LineGeometry} from '@domain/chartGeometry';

export interface LineStyle {
  color: string;
  variant: 'area' | 'line' | 'dashed';
}

/** One line of a chart. Its parent is an `Svg`. */
export function ChartLine({
  geometry,
  color,
  variant,
}: LineStyle & {geometry: LineGeometry}): ReactElement {
  const gradientId = useId();
  const {path, areaPath, endPoint} = geometry;
  if (variant === 'dashed') {
    return (
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={1}
        strokeDasharray="3 3"
      />
    );
  }
  return (
    <>
      {variant === 'area' && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.26} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={endPoint.x} cy={endPoint.y} r={4} fill={color} />
    </>
  );
}
