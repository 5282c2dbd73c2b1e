import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import type {ColorName} from '@constants/theme';
import {fitFigureFontSize} from '@utils/fitFigure';
import {useMeasuredWidth} from '@utils/useMeasuredWidth';
import {Typography} from '../Typography';

const FRACTION_SCALE = 0.62;
/** The decimal mark, two digits and a currency sign that follows them. */
const FRACTION = /(\D\d{2}\D*)$/;

interface FigureTextProps {
  children: string;
  color?: ColorName;
  testID?: string;
}

/** A screen's main figure, with small cents, on one line at any length. */
export function FigureText({
  children,
  color,
  testID,
}: FigureTextProps): ReactElement {
  const [width, handleLayout] = useMeasuredWidth();
  const [wholePart, fractionPart = ''] = children.split(FRACTION);
  const fontSize = fitFigureFontSize(
    wholePart.length + fractionPart.length * FRACTION_SCALE,
    width,
  );
  return (
    <View testID={testID} onLayout={handleLayout}>
      <Typography
        variant="figure"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{fontSize}}>
        {wholePart}
        <Text
          allowFontScaling={false}
          style={{fontSize: fontSize * FRACTION_SCALE}}>
          {fractionPart}
        </Text>
      </Typography>
    </View>
  );
}
